/** A longer jump of the timestamps, in either direction, is an outage or a clock change. */
const MAX_TIME_STEP_S = 1;

/**
 * Splits a recording into runs of two or more items with increasing times.
 * Items with a repeated or slightly earlier time are dropped.
 */
export function splitAtGaps<Item extends { timeS: number }>(
  items: readonly Item[],
): Item[][] {
  const runs: Item[][] = [];
  let previousTimeS = -Infinity;
  for (const item of items) {
    const timeStepS = item.timeS - previousTimeS;
    if (Math.abs(timeStepS) > MAX_TIME_STEP_S) {
      runs.push([item]);
      previousTimeS = item.timeS;
    } else if (timeStepS > 0) {
      runs[runs.length - 1].push(item);
      previousTimeS = item.timeS;
    }
  }
  return runs.filter(run => run.length > 1);
}
