import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionSheet } from '../../components/ActionSheet';
import { createSection } from '../../domain/workout/sections';
import {
  convertBlocksToRows,
  DEFAULT_REPEAT_COUNT,
} from '../../domain/workout/workoutRows';
import type { Effort } from '../../model/segment';
import type { WorkoutSection } from '../../model/workout';
import { useStores } from '../../stores/StoresContext';
import { useRunner } from '../../stores/workout/useRunner';
import type { SectionEdit } from './WorkoutSectionSheet';

const REPEAT_EFFORTS: Effort[] = ['hard', 'easy'];
const REPEAT_SECTION_DURATION_S = 120;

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
    const sections = REPEAT_EFFORTS.map((effort): WorkoutSection => ({
      ...createSection(sport, effort, runner),
      length: { type: 'time', durationS: REPEAT_SECTION_DURATION_S },
    }));
    editDraft({
      rows: [
        ...rows,
        ...convertBlocksToRows([
          { repeatCount: DEFAULT_REPEAT_COUNT, sections },
        ]),
      ],
    });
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
