import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  type KeyboardTypeOptions,
  type TextInputProps,
} from 'react-native';
import styled from 'styled-components/native';
import { Column } from '../theme/layout';
import { Caption } from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';
import { useScaledWidth } from '../theme/useScaledWidth';
import { FieldError } from './FieldError';
import { InputFrame } from './InputFrame';

/** The keyboard of each platform that has both digits and a colon. */
export const TIME_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
  default: 'default',
});

interface NumberFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Marks the field without a message, where several fields share one FieldError. */
  hasError?: boolean;
  /** A unit, or a control that switches units. */
  trailing?: ReactNode;
  /** Takes the free space of a wrapping row. */
  grow?: boolean;
}

/** A large numeral input. The value is text, so that the caller decides how to parse it. */
export function NumberField({
  label,
  error,
  hasError = Boolean(error),
  grow,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const minWidth = useScaledWidth(SIZES.fieldMinWidth);
  return (
    <Column $gap="xs" $grow={grow} style={{ minWidth }}>
      <InputFrame
        isNumeral
        selectTextOnFocus
        keyboardType="decimal-pad"
        returnKeyType="done"
        aria-label={label}
        hasError={hasError}
        header={<FieldLabel>{label}</FieldLabel>}
        {...inputProps}
      />
      <FieldError message={error} />
    </Column>
  );
}

const FieldLabel = styled(Caption)`
  margin-top: ${SPACING.sm}px;
`;
