/** The list scrolls while the dragged row's centre is within this distance of its top or bottom edge. */
const AUTO_SCROLL_ZONE_HEIGHT = 80;
const MAX_SCROLL_SPEED_PX_PER_MS = 1.2;

export interface RowLayout {
  y: number;
  height: number;
}

export interface RowMove {
  fromIndex: number;
  toIndex: number;
  /** The height of the row at `fromIndex`. */
  height: number;
}

/** Returns the index of the furthest row whose centre `draggedRow` has passed. */
export function findDropIndex(
  draggedRow: RowLayout,
  fromIndex: number,
  getLayout: (index: number) => RowLayout | undefined,
): number {
  function getCentreY(index: number): number | undefined {
    const layout = getLayout(index);
    return layout && layout.y + layout.height / 2;
  }

  const bottomY = draggedRow.y + draggedRow.height;
  let index = fromIndex;
  while (bottomY > (getCentreY(index + 1) ?? Infinity)) {
    index += 1;
  }
  if (index > fromIndex) {
    return index;
  }
  while (draggedRow.y < (getCentreY(index - 1) ?? -Infinity)) {
    index -= 1;
  }
  return index;
}

/** Returns the vertical translation of the row at `index` that opens a gap at `toIndex`. */
export function getRowShift(
  { fromIndex, toIndex, height }: RowMove,
  index: number,
): number {
  if (index > fromIndex && index <= toIndex) {
    return -height;
  }
  return index < fromIndex && index >= toIndex ? height : 0;
}

/**
 * Returns the auto-scroll velocity in px/ms for a row whose centre is `centreY` below the viewport's top.
 * Only the edge that `translationY` points to counts, so a row can be dragged away from an edge.
 */
export function getScrollVelocity(
  centreY: number,
  translationY: number,
  viewportHeight: number,
): number {
  const edgeDistance = translationY < 0 ? centreY : viewportHeight - centreY;
  if (edgeDistance >= AUTO_SCROLL_ZONE_HEIGHT) {
    return 0;
  }
  const fraction = 1 - Math.max(edgeDistance, 0) / AUTO_SCROLL_ZONE_HEIGHT;
  return Math.sign(translationY) * fraction * MAX_SCROLL_SPEED_PX_PER_MS;
}
