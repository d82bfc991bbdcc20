import { useState, type ReactElement } from 'react';
import { ActionSheet } from './ActionSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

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
        <ActionSheet
          title={label}
          actions={choices.map(choice => ({
            label: choice.label,
            detail: choice.detail,
            isSelected: choice.value === value,
            onPress: () => onChange(choice.value),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
