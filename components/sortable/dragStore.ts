import type { FlashListRef } from '@shopify/flash-list';
import { createContext, type RefObject } from 'react';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import { DURATIONS_MS } from '../../theme/themes';
import { findDropIndex, getScrollVelocity, type RowMove } from './dragGeometry';

/** After a longer frame, auto-scroll would skip rows that the user has not seen. */
const MAX_FRAME_DURATION_MS = 100;

export interface Drag extends RowMove {
  /** The row's distance from the top of the viewport when the drag started. */
  startY: number;
}

export interface DragState {
  drag: Drag | null;
  /** The finger's movement since the drag started. The handle sets it on the UI thread. */
  translationY: SharedValue<number>;
  startDrag(index: number): void;
  /** Animates the row into its gap, then calls `onMove`. */
  dropRow(): void;
  cancelDrag(): void;
}

export interface DragListeners {
  onDragStart?(index: number): void;
  /** The row returns to `fromIndex` unless this reorders the list's items. */
  onMove(fromIndex: number, toIndex: number): void;
}

export const DragStoreContext = createContext<StoreApi<DragState> | null>(null);

/** During a drag, each frame updates the drop index and scrolls the list if the row is near an edge. */
export function createDragStore<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  translationY: SharedValue<number>,
  listenersRef: RefObject<DragListeners>,
): StoreApi<DragState> {
  const store = createStore<DragState>(() => ({
    drag: null,
    translationY,
    startDrag,
    dropRow,
    cancelDrag,
  }));
  let frameRequest = 0;
  // A phone reports each scroll a frame or two late, so auto-scroll continues from the offset that it requested.
  let autoScroll: { direction: number; offset: number } | null = null;

  function startDrag(index: number): void {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout || store.getState().drag) {
      return;
    }
    const startY = layout.y - getViewportY(list);
    store.setState({
      drag: { fromIndex: index, toIndex: index, height: layout.height, startY },
    });
    listenersRef.current.onDragStart?.(index);
    autoScroll = null;
    requestFrame();
  }

  function requestFrame(): void {
    const requestTimeMs = Date.now();
    frameRequest = requestAnimationFrame(() => {
      requestFrame();
      updateDrag(Math.min(Date.now() - requestTimeMs, MAX_FRAME_DURATION_MS));
    });
  }

  function updateDrag(frameDurationMs: number): void {
    const { drag } = store.getState();
    const list = listRef.current;
    if (!drag || !list) {
      return;
    }
    const { height } = list.getLayout(drag.fromIndex)!;
    const distance = translationY.get();
    const topY = drag.startY + distance;
    const toIndex = findDropIndex(
      { y: getViewportY(list) + topY, height },
      drag.fromIndex,
      list.getLayout,
    );
    if (toIndex !== drag.toIndex || height !== drag.height) {
      store.setState({ drag: { ...drag, toIndex, height } });
    }

    const velocity = getScrollVelocity(
      topY + height / 2,
      distance,
      list.getWindowSize().height,
    );
    scrollList(list, velocity, frameDurationMs);
  }

  function scrollList(
    list: FlashListRef<Item>,
    velocity: number,
    durationMs: number,
  ): void {
    const direction = Math.sign(velocity);
    if (autoScroll?.direction !== direction) {
      autoScroll = { direction, offset: list.getAbsoluteLastScrollOffset() };
    }
    if (direction !== 0) {
      autoScroll.offset += velocity * durationMs;
      list.scrollToOffset({ offset: autoScroll.offset, animated: false });
    }
  }

  function dropRow(): void {
    cancelAnimationFrame(frameRequest);
    // Ends auto-scroll at the reported offset, from which the gap's position is calculated.
    autoScroll = null;
    updateDrag(0);
    const { drag } = store.getState();
    const list = listRef.current;
    if (!drag || !list) {
      return;
    }
    const { y, height } = list.getLayout(drag.toIndex)!;
    const gapY = drag.toIndex > drag.fromIndex ? y + height - drag.height : y;
    translationY.set(
      withTiming(
        gapY - getViewportY(list) - drag.startY,
        { duration: DURATIONS_MS.quick },
        () => scheduleOnRN(commitMove),
      ),
    );
  }

  function commitMove(): void {
    const { drag } = store.getState();
    cancelDrag();
    if (drag && drag.toIndex !== drag.fromIndex) {
      listenersRef.current.onMove(drag.fromIndex, drag.toIndex);
    }
  }

  function cancelDrag(): void {
    cancelAnimationFrame(frameRequest);
    store.setState({ drag: null });
  }

  return store;
}

/** Returns the top of the viewport in the coordinates of `getLayout`, which start below the header. */
function getViewportY<Item>(list: FlashListRef<Item>): number {
  return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}
