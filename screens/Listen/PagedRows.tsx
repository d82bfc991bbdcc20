import { useState, type ReactElement, type ReactNode } from 'react';
import { TextButton } from '../../components/TextButton';
import { Column } from '../../theme/layout';

const PAGE_ROW_COUNT = 25;
/** The current row stays in view below this many earlier ones. */
const EARLIER_ROW_COUNT = 3;

interface PagedRowsProps<Item> {
  items: Item[];
  currentIndex: number;
  renderRow(item: Item, index: number): ReactNode;
}

/** The rows around `currentIndex`. A sheet mounts all of its rows, so a long list is shown in pages. */
export function PagedRows<Item>({
  items,
  currentIndex,
  renderRow,
}: PagedRowsProps<Item>): ReactElement {
  const [earlierCount, setEarlierCount] = useState(EARLIER_ROW_COUNT);
  const [laterCount, setLaterCount] = useState(PAGE_ROW_COUNT);
  const startIndex = Math.max(currentIndex - earlierCount, 0);
  const endIndex = currentIndex + laterCount;
  return (
    <Column>
      {startIndex > 0 && (
        <TextButton
          label="Show earlier"
          onPress={() => setEarlierCount(earlierCount + PAGE_ROW_COUNT)}
        />
      )}
      {items
        .slice(startIndex, endIndex)
        .map((item, offset) => renderRow(item, startIndex + offset))}
      {endIndex < items.length && (
        <TextButton
          label="Show more"
          onPress={() => setLaterCount(laterCount + PAGE_ROW_COUNT)}
        />
      )}
    </Column>
  );
}
