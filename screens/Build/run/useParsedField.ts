import { useState } from 'react';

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
  /** Shows the formatted value in place of the typed text. */
  resetText(): void;
}

/** Shows the text as typed, and reports each valid value. A `value` from elsewhere replaces the text. */
export function useParsedField({
  value,
  formatValue,
  parseText,
  onChange,
}: ParsedFieldOptions): ParsedField {
  const [draft, setDraft] = useState<{ text: string; value: number } | null>(
    null,
  );
  const typedText = draft?.value === value ? draft.text : null;
  const isValid = typedText === null || parseText(typedText) !== null;

  return {
    inputProps: {
      value: typedText ?? formatValue(value),
      onChangeText(text) {
        const parsedValue = parseText(text);
        setDraft({ text, value: parsedValue ?? value });
        if (parsedValue !== null) {
          onChange(parsedValue);
        }
      },
      onBlur() {
        if (isValid) {
          setDraft(null);
        }
      },
    },
    isValid,
    resetText: () => setDraft(null),
  };
}
