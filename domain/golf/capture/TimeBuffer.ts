/** Holds the slowest swing with its address and its follow-through. */
export const BUFFER_DURATION_S = 5;
/** The limit when timestamps stall: twice the item count of the fastest sensor. */
const MAX_ITEM_COUNT = 2000;

/** Keeps the items of the latest BUFFER_DURATION_S, in time order. */
export class TimeBuffer<Item extends { timeS: number }> {
  readonly items: Item[] = [];

  addItem(item: Item): void {
    const { items } = this;
    if (item.timeS < this.getEndTime() - BUFFER_DURATION_S) {
      // The source's clock has restarted.
      items.length = 0;
    }
    let index = items.length;
    while (index > 0 && items[index - 1].timeS > item.timeS) {
      index--;
    }
    items.splice(index, 0, item);
    while (
      items.length > MAX_ITEM_COUNT ||
      items[0].timeS < this.getEndTime() - BUFFER_DURATION_S
    ) {
      items.shift();
    }
  }

  /** Returns the time of the latest item, or -Infinity when the buffer is empty. */
  getEndTime(): number {
    return this.items.at(-1)?.timeS ?? -Infinity;
  }

  /** Returns the longest interval between consecutive items that overlaps the time range. */
  findLongestGap(startTimeS: number, endTimeS: number): number {
    return this.items.reduce((longestGapS, { timeS }, index) => {
      const previousTimeS = this.items[index - 1]?.timeS ?? timeS;
      const isOverlapping = timeS > startTimeS && previousTimeS < endTimeS;
      return isOverlapping
        ? Math.max(longestGapS, timeS - previousTimeS)
        : longestGapS;
    }, 0);
  }
}
