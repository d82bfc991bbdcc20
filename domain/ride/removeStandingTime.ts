import type { ActivityPoint } from '../../model/activity';

/** Returns `points` on a clock that stops while the rider stands still, which a device's timer need not do. */
export function removeStandingTime(points: ActivityPoint[]): ActivityPoint[] {
  let standingS = 0;
  return points.map((point, index) => {
    if (point.isStanding) {
      standingS += point.tS - (points[index - 1]?.tS ?? 0);
    }
    return standingS === 0 ? point : { ...point, tS: point.tS - standingS };
  });
}
