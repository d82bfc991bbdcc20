import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionSheet } from '../../components/ActionSheet';
import type { IconName } from '../../components/Icon';
import type { ListRowProps } from '../../components/ListRow';
import {
  duplicateItem,
  groupSection,
  isInGroup,
  moveItem,
  removeItem,
  ungroupSections,
  type WorkoutRow,
} from '../../domain/workout/workoutRows';
import { useStores } from '../../stores/StoresContext';

interface RowMenuSheetProps {
  /** The index of a section's row, or of a repeat group's first row. */
  index: number;
  onClose(): void;
}

export function RowMenuSheet({
  index,
  onClose,
}: RowMenuSheetProps): ReactElement {
  const {
    draft: { rows },
    editDraft,
  } = useStore(useStores().workoutEditor);
  const row = rows[index];

  function createAction(
    icon: IconName,
    label: string,
    editedRows: WorkoutRow[] | null,
  ): ListRowProps {
    return {
      icon,
      label,
      disabled: editedRows === null,
      onPress: () => editDraft({ rows: editedRows ?? rows }),
    };
  }

  const actions = [
    createAction('arrow-up', 'Move up', moveItem(rows, index, -1)),
    createAction('arrow-down', 'Move down', moveItem(rows, index, 1)),
    createAction('content-copy', 'Duplicate', duplicateItem(rows, index)),
  ];
  if (row.type !== 'section') {
    actions.push(
      createAction('repeat-off', 'Don’t repeat', ungroupSections(rows, index)),
    );
  } else if (!isInGroup(rows, index)) {
    actions.push(createAction('repeat', 'Repeat', groupSection(rows, index)));
  }
  actions.push({
    ...createAction('trash-can-outline', 'Delete', removeItem(rows, index)),
    color: 'error',
  });

  return (
    <ActionSheet
      title={row.type === 'section' ? row.section.name : 'Repeat'}
      actions={actions}
      onClose={onClose}
    />
  );
}
