import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZES, SPACING } from '../../theme/themes';

const ESTIMATED_ROW_HEIGHT = SIZES.coverMedium + SPACING.md;
const ROW_BATCH_SIZE = 8;
const BATCH_INTERVAL_MS = 16;
const MOUNTED_SCREEN_COUNT = 3;

/**
 * A sortable grid is not virtualised, and mounting a long playlist at once blocks the JavaScript thread.
 * Rows are mounted in small batches instead, up to three screens below the scroll offset.
 */
export function useMountedRowCount(rowCount: number): {
  mountedCount: number;
  reportScrollOffset(offset: number): void;
} {
  const { height } = useWindowDimensions();
  const [mountedCount, setMountedCount] = useState(ROW_BATCH_SIZE);
  const [scrolledScreenCount, setScrolledScreenCount] = useState(0);
  const neededCount = Math.min(
    rowCount,
    ((scrolledScreenCount + MOUNTED_SCREEN_COUNT) * height) /
      ESTIMATED_ROW_HEIGHT,
  );

  useEffect(() => {
    if (mountedCount >= neededCount) {
      return undefined;
    }
    const timer = setTimeout(
      () => setMountedCount(mountedCount + ROW_BATCH_SIZE),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [mountedCount, neededCount]);

  return {
    mountedCount,
    reportScrollOffset: offset =>
      setScrolledScreenCount(count =>
        Math.max(count, Math.ceil(offset / height)),
      ),
  };
}
