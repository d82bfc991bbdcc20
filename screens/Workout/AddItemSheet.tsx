import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionSheet } from '../../components/ActionSheet';
import { createRepeatGroup } from '../../domain/workout/workoutRows';
import { useStores } from '../../stores/StoresContext';
import { useRunner } from '../../stores/workout/useRunner';
import type { SectionEdit } from './WorkoutSectionSheet';

interface AddItemSheetProps {
  onEditSection(edit: SectionEdit): void;
  onClose(): void;
}

/** Adds a section or a repeat group to the end of the draft. */
export function AddItemSheet({
  onEditSection,
  onClose,
}: AddItemSheetProps): ReactElement {
  const {
    draft: { rows, sport },
    editDraft,
  } = useStore(useStores().workoutEditor);
  const runner = useRunner();

  function addRepeatGroup(): void {
    editDraft({ rows: [...rows, ...createRepeatGroup(sport, runner)] });
  }

  return (
    <ActionSheet
      title="Add"
      onClose={onClose}
      actions={[
        {
          icon: 'timer-outline',
          label: 'Section',
          detail: 'One effort, for a time or a distance',
          onPress: () => onEditSection({ index: rows.length, row: null }),
        },
        {
          icon: 'repeat',
          label: 'Repeat',
          detail: 'Hard and easy, several times over',
          onPress: addRepeatGroup,
        },
      ]}
    />
  );
}
