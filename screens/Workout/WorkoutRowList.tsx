import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { SortableList } from '../../components/sortable/SortableList';
import {
  isInGroup,
  moveSection,
  replaceRow,
  type WorkoutRow,
} from '../../domain/workout/workoutRows';
import { useStores } from '../../stores/StoresContext';
import { Gutter } from '../../theme/layout';
import { SPACING } from '../../theme/themes';
import { useScrollToAppendedRows } from './useScrollToAppendedRows';
import {
  RepeatEndRow,
  RepeatStartRow,
  SortableSectionRow,
} from './WorkoutRowViews';
import type { SectionEdit } from './WorkoutSectionSheet';

interface WorkoutRowListProps extends PropsWithChildren {
  onEditSection(edit: SectionEdit): void;
  onOpenMenu(index: number): void;
}

/** The draft's rows, which scroll below `children`. A section can be dragged into and out of a repeat group. */
export function WorkoutRowList({
  onEditSection,
  onOpenMenu,
  children,
}: WorkoutRowListProps): ReactElement {
  const {
    draft: { rows },
    editDraft,
  } = useStore(useStores().workoutEditor);
  const listRef = useRef<FlashListRef<WorkoutRow>>(null);
  useScrollToAppendedRows(listRef, rows);

  function renderRow(row: WorkoutRow, index: number): ReactElement {
    switch (row.type) {
      case 'section':
        return (
          <SortableSectionRow
            section={row.section}
            isInGroup={isInGroup(rows, index)}
            onPress={() => onEditSection({ index, row })}
            onOpenMenu={() => onOpenMenu(index)}
          />
        );
      case 'repeatStart':
        return (
          <RepeatStartRow
            repeatCount={row.repeatCount}
            onChange={repeatCount =>
              editDraft({ rows: replaceRow(rows, { ...row, repeatCount }) })
            }
            onOpenMenu={() => onOpenMenu(index)}
          />
        );
      case 'repeatEnd':
        return (
          <RepeatEndRow
            onAddSection={() => onEditSection({ index, row: null })}
          />
        );
    }
  }

  return (
    <SortableList
      ref={listRef}
      items={rows}
      renderItem={({ item, index }) => (
        <Gutter>{renderRow(item, index)}</Gutter>
      )}
      ListHeaderComponent={<Header $gap="sm">{children}</Header>}
      ListEmptyComponent={
        <EmptyState
          illustration="square-wave"
          title="No sections yet"
          message="Add a section, or import a .fit, .tcx, .zwo, .mrc or .erg file."
        />
      }
      onMove={(fromIndex, toIndex) =>
        editDraft({ rows: moveSection(rows, fromIndex, toIndex) })
      }
    />
  );
}

const Header = styled(Gutter)`
  padding-bottom: ${SPACING.sm}px;
`;
