import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder, which screen readers also read. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
