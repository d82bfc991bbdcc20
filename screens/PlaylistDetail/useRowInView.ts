import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SIZES } from '../../theme/themes';

/**
 * Scrolls the row with `key` into view, above the area of a toast, when it is partly visible.
 * A row taller than that shows its top.
 * The list follows a change of `index` without animation, so that the row stays under the finger.
 */
export function useRowInView<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  key: string | null,
  index: number,
): void {
  const isMotionReduced = useReducedMotion();
  const previousKey = useRef(key);
  useEffect(() => {
    const isAnimated = !isMotionReduced && key !== previousKey.current;
    previousKey.current = key;
    // The list measures a resized row after this commit.
    const frameRequest = requestAnimationFrame(() => {
      const list = listRef.current;
      const layout = list?.getLayout(index);
      if (!list || !layout) {
        return;
      }
      const { height } = list.getWindowSize();
      const currentOffset = list.getAbsoluteLastScrollOffset();
      const topY = list.getFirstItemOffset() + layout.y;
      const bottomY = topY + layout.height;
      const minOffset = bottomY + SIZES.toastClearance - height;
      const offset = Math.min(topY, Math.max(currentOffset, minOffset));
      const isVisible =
        bottomY > currentOffset && topY < currentOffset + height;
      if (isVisible && offset !== currentOffset) {
        list.scrollToOffset({ offset, animated: isAnimated });
      }
    });
    return () => cancelAnimationFrame(frameRequest);
  }, [index, isMotionReduced, key, listRef]);
}
