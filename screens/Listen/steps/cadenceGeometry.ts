import { calculateMean } from '../../../domain/math/statistics';

/** The chart starts as one minute wide, so that the first readings do not fill it. */
export const MIN_CHART_READING_COUNT = 60;
const MAX_POINT_COUNT = 100;
/** A steady run stays a nearly flat line. */
const MIN_RANGE_SPM = 5;

interface ChartSize {
  width: number;
  height: number;
  /** The space that the marker needs at each edge. */
  inset: number;
}

interface CadenceGeometry {
  /** An SVG path, which a walk or a stop interrupts. */
  linePath: string;
  targetY: number;
  /** Null unless the latest reading is a run. */
  marker: { x: number; y: number } | null;
}

export function layOutCadences(
  cadencesSpm: (number | null)[],
  targetSpm: number,
  { width, height, inset }: ChartSize,
): CadenceGeometry {
  const readingCount = Math.max(cadencesSpm.length, MIN_CHART_READING_COUNT);
  const groupSize = Math.ceil(readingCount / MAX_POINT_COUNT);
  const meansSpm = averageGroups(cadencesSpm, groupSize);
  const runningSpm = meansSpm.filter(spm => spm !== null);
  const minSpm = Math.min(targetSpm - MIN_RANGE_SPM, ...runningSpm);
  const maxSpm = Math.max(targetSpm + MIN_RANGE_SPM, ...runningSpm);
  const getY = (spm: number): number =>
    inset + ((maxSpm - spm) / (maxSpm - minSpm)) * (height - 2 * inset);
  const pointSpacing = ((width - inset) * groupSize) / readingCount;

  const points = meansSpm.map((spm, index) =>
    spm === null
      ? null
      : {
          x: width - inset - (meansSpm.length - 1 - index) * pointSpacing,
          y: getY(spm),
        },
  );
  const commands = points.flatMap((point, index) => {
    const command = points[index - 1] ? 'L' : 'M';
    return point ? `${command}${point.x.toFixed(1)} ${point.y.toFixed(1)}` : [];
  });
  return {
    linePath: commands.join(''),
    targetY: getY(targetSpm),
    marker: points.at(-1) ?? null,
  };
}

/** Returns the mean of each `groupSize` consecutive values, or null where all of them are null. */
function averageGroups(
  values: (number | null)[],
  groupSize: number,
): (number | null)[] {
  return Array.from(
    { length: Math.ceil(values.length / groupSize) },
    (_, index) => {
      const group = values
        .slice(index * groupSize, (index + 1) * groupSize)
        .filter(value => value !== null);
      return group.length > 0 ? calculateMean(group) : null;
    },
  );
}
