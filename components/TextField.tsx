import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { Column } from '../theme/layout';
import { Body } from '../theme/text';
import { FieldError } from './FieldError';
import { InputFrame } from './InputFrame';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Column $gap="sm">
      <Body $weight="medium">{label}</Body>
      <InputFrame
        aria-label={label}
        hasError={Boolean(error)}
        {...inputProps}
      />
      <FieldError message={error} />
    </Column>
  );
}
