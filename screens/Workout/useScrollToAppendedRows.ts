import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  hasAppendedRows,
  type WorkoutRow,
} from '../../domain/workout/workoutRows';

/** Scrolls to the end after an edit appends rows, which are otherwise below the viewport. */
export function useScrollToAppendedRows(
  listRef: RefObject<FlashListRef<WorkoutRow> | null>,
  rows: WorkoutRow[],
): void {
  const isMotionReduced = useReducedMotion();
  const previousRows = useRef(rows);
  useEffect(() => {
    if (hasAppendedRows(previousRows.current, rows)) {
      listRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
    previousRows.current = rows;
  }, [isMotionReduced, listRef, rows]);
}
