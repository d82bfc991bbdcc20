import { useState, type ReactElement } from 'react';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A setting that opens a sheet of its choices. */
export function ChoiceRow<Value>({
  icon,
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={choices.find(choice => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
