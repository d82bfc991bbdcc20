import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '../../components/Sheet';
import { Gutter } from '../../theme/layout';

/** The current row opens below this many earlier ones. */
const EARLIER_ROW_COUNT = 2;

interface ListSheetProps<Item> {
  title: string;
  items: Item[];
  currentIndex: number;
  renderRow(item: Item, index: number): ReactNode;
  onClose(): void;
}

/** A sheet with a virtualised list, which opens at `currentIndex`. */
export function ListSheet<Item>({
  title,
  items,
  currentIndex,
  renderRow,
  onClose,
}: ListSheetProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [initialIndex] = useState(
    Math.max(currentIndex - EARLIER_ROW_COUNT, 0),
  );
  return (
    <Sheet title={title} listRef={listRef} onClose={onClose}>
      <FlashList
        ref={listRef}
        data={items}
        initialScrollIndex={initialIndex}
        renderItem={({ item, index }) => (
          <Gutter>{renderRow(item, index)}</Gutter>
        )}
      />
    </Sheet>
  );
}
