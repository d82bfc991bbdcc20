import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** When `index` changes, scrolls a partly visible row at `index` fully into view. A row taller than the list shows its top. */
export function useRowInView<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  index: number,
): void {
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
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
      const offset = Math.min(topY, Math.max(currentOffset, bottomY - height));
      const isVisible =
        bottomY > currentOffset && topY < currentOffset + height;
      if (isVisible && offset !== currentOffset) {
        list.scrollToOffset({ offset, animated: !isMotionReduced });
      }
    });
    return () => cancelAnimationFrame(frameRequest);
  }, [index, isMotionReduced, listRef]);
}
