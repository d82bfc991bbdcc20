import { useState, type ReactElement } from 'react';
import {
  convertToImperialHeight,
  formatHeight,
  parseHeightCm,
  type HeightText,
} from '../domain/format/height';
import { MAX_HEIGHT_CM, MIN_HEIGHT_CM, type Units } from '../model/user';
import { Row } from '../theme/layout';
import { Caption } from '../theme/text';
import { Button, ButtonRow } from './Button';
import { FieldError } from './FieldError';
import { NumberField } from './NumberField';
import { Sheet } from './Sheet';

const FIELDS: Record<Units, { name: keyof HeightText; label: string }[]> = {
  metric: [{ name: 'centimetres', label: 'Centimetres' }],
  imperial: [
    { name: 'feet', label: 'Feet' },
    { name: 'inches', label: 'Inches' },
  ],
};

interface HeightSheetProps {
  heightCm: number | null;
  units: Units;
  /** Returns false when the value was not stored. The sheet then stays open. */
  onSave(heightCm: number | null): boolean;
  /** Offers a button with this label that saves null. */
  clearLabel?: string;
  onClose(): void;
}

export function HeightSheet({
  heightCm,
  units,
  onSave,
  clearLabel,
  onClose,
}: HeightSheetProps): ReactElement {
  const initialText = createHeightText(heightCm);
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const enteredCm = parseHeightCm(text, units);
  const hasError = hasSubmitted && enteredCm === null;

  function saveHeight(nextHeightCm: number | null): void {
    if (onSave(nextHeightCm)) {
      onClose();
    }
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (enteredCm !== null) {
      saveHeight(enteredCm);
    }
  }

  return (
    <Sheet
      title="Height"
      hasUnsavedInput={FIELDS[units].some(
        ({ name }) => text[name] !== initialText[name],
      )}
      onClose={onClose}
      footer={
        <ButtonRow>
          {clearLabel !== undefined && (
            <Button label={clearLabel} onPress={() => saveHeight(null)} />
          )}
          <Button grow variant="primary" label="Save" onPress={submitForm} />
        </ButtonRow>
      }
    >
      <Row $gap="sm">
        {FIELDS[units].map(({ name, label }, index) => (
          <NumberField
            key={name}
            grow
            autoFocus={index === 0}
            label={label}
            value={text[name]}
            hasError={hasError}
            onChangeText={value => setText({ ...text, [name]: value })}
            onSubmitEditing={submitForm}
          />
        ))}
      </Row>
      {hasError && (
        <FieldError
          message={`Enter a height between ${formatHeight(MIN_HEIGHT_CM, units)} and ${formatHeight(MAX_HEIGHT_CM, units)}.`}
        />
      )}
      <Caption>
        At the same pace, taller runners take fewer, longer steps.
      </Caption>
    </Sheet>
  );
}

function createHeightText(heightCm: number | null): HeightText {
  if (heightCm === null) {
    return { centimetres: '', feet: '', inches: '' };
  }
  const { feet, inches } = convertToImperialHeight(heightCm);
  return {
    centimetres: String(Math.round(heightCm)),
    feet: String(feet),
    inches: String(inches),
  };
}
