import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Column } from '../../theme/layout';
import { DISABLED_SCROLL_ANCHORING } from '../scrollAnchoring';
import { DraggedRow } from './DraggedRow';
import {
  createDragStore,
  DragStoreContext,
  type DragListeners,
} from './dragStore';
import { SortableCell } from './SortableCell';

export interface SortableItem {
  key: string;
  /** A row's views are recycled only for an item of the same type. */
  type: string;
}

interface SortableListProps<Item>
  extends
    DragListeners,
    Pick<
      FlashListProps<Item>,
      | 'ListHeaderComponent'
      | 'ListEmptyComponent'
      | 'ListFooterComponent'
      | 'onScroll'
    > {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  renderItem(info: { item: Item; index: number }): ReactElement;
}

/** A virtualised list whose rows are reordered by dragging their SortHandle. */
export function SortableList<Item extends SortableItem>({
  ref,
  items,
  renderItem,
  onDragStart,
  onMove,
  ...listProps
}: SortableListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const listenersRef = useRef({ onDragStart, onMove });
  const translationY = useSharedValue(0);
  const [store] = useState(() =>
    createDragStore(listRef, translationY, listenersRef),
  );
  const draggedItem = useStore(
    store,
    ({ drag }) => drag && items[drag.fromIndex],
  );
  useImperativeHandle(ref, () => listRef.current!);
  // A sync can change the order during a drag, which invalidates the drag's indexes.
  const itemOrder = items.map(getItemKey).join();
  useLayoutEffect(
    () => () => store.getState().cancelDrag(),
    [itemOrder, store],
  );
  useEffect(() => {
    listenersRef.current = { onDragStart, onMove };
  });

  return (
    <DragStoreContext value={store}>
      <Column $grow>
        <FlashList
          {...listProps}
          ref={listRef}
          data={items}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          renderItem={renderItem}
          CellRendererComponent={SortableCell}
          maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          scrollEnabled={!draggedItem}
        />
        {draggedItem && (
          <DraggedRow>
            {renderItem({
              item: draggedItem,
              index: items.indexOf(draggedItem),
            })}
          </DraggedRow>
        )}
      </Column>
    </DragStoreContext>
  );
}

function getItemKey({ key }: SortableItem): string {
  return key;
}

function getItemType({ type }: SortableItem): string {
  return type;
}
