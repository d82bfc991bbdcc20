import { useState } from 'react';
import { useDebouncedValue } from '../stores/useDebouncedValue';

const TYPING_PAUSE_MS = 800;

interface ParsedFieldOptions {
  value: number;
  formatValue(value: number): string;
  parseText(text: string): number | null;
  onChange(value: number): void;
}

export interface ParsedField {
  inputProps: {
    value: string;
    onChangeText(text: string): void;
    onBlur(): void;
  };
  isValid: boolean;
  /** True until the user pauses. Half-typed text is not yet an error. */
  isTyping: boolean;
  /** Shows the formatted value in place of the typed text. */
  resetText(): void;
}

interface TextDraft {
  text: string;
  value: number;
  /** The value before the first keystroke. */
  initialValue: number;
}

/**
 * Shows the text as typed, and reports each valid value. Invalid text restores the initial value,
 * so that erasing "10" does not leave 1. A `value` from elsewhere replaces the text.
 */
export function useParsedField({
  value,
  formatValue,
  parseText,
  onChange,
}: ParsedFieldOptions): ParsedField {
  const [lastDraft, setLastDraft] = useState<TextDraft | null>(null);
  const draft = lastDraft?.value === value ? lastDraft : null;
  const isValid = draft === null || parseText(draft.text) !== null;
  const pausedDraft = useDebouncedValue(draft, TYPING_PAUSE_MS);

  return {
    inputProps: {
      value: draft?.text ?? formatValue(value),
      onChangeText(text) {
        const initialValue = draft?.initialValue ?? value;
        const nextValue = parseText(text) ?? initialValue;
        setLastDraft({ text, value: nextValue, initialValue });
        if (nextValue !== value) {
          onChange(nextValue);
        }
      },
      onBlur() {
        if (isValid) {
          setLastDraft(null);
        }
      },
    },
    isValid,
    isTyping: draft !== null && draft !== pausedDraft,
    resetText: () => setLastDraft(null),
  };
}
