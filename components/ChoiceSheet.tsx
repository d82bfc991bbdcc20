import type { ReactElement } from 'react';
import { ActionSheet } from './ActionSheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <ActionSheet
      title={title}
      actions={choices.map(choice => ({
        label: choice.label,
        detail: choice.detail,
        isSelected: choice.value === value,
        onPress: () => onChange(choice.value),
      }))}
      onClose={onClose}
    />
  );
}
