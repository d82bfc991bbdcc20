import type { ElevationPoint } from '../../model/ride';

/** Returns the elevation at `timeS`. Outside the profile the nearest point holds; an empty profile gives 0. */
export function interpolateElevation(
  points: ElevationPoint[],
  timeS: number,
): number {
  const nextIndex = points.findIndex(({ tS }) => tS > timeS);
  if (nextIndex <= 0) {
    return points.at(nextIndex)?.eleM ?? 0;
  }
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  return (
    previous.eleM +
    ((next.eleM - previous.eleM) * (timeS - previous.tS)) /
      (next.tS - previous.tS)
  );
}
