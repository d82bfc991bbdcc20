import { getCell, type Column, type ColumnMap } from './mapColumns';
import { parseDecimal } from './parseCells';

const FEATURES = [
  'energy',
  'danceability',
  'valence',
  'acousticness',
  'speechiness',
] as const;
/** A typical song lasts about 3.5 minutes, 210 seconds or 210,000 milliseconds. */
const MAX_MEDIAN_MINUTES = 15;
const MAX_MEDIAN_SECONDS = 10_000;

export type Feature = (typeof FEATURES)[number];
export type DurationUnit = 'milliseconds' | 'seconds' | 'minutes';

export interface Scales {
  durationUnit: DurationUnit;
  maxPopularity: number;
  /** Null for a scale that has no linear mapping, such as AcousticBrainz's danceability of 0 to 3. */
  maxByFeature: Record<Feature, number | null>;
}

/** Detects the unit or range of each numeric column from its header and from `sample`. */
export function detectScales(columns: ColumnMap, sample: string[][]): Scales {
  const popularities = readNumbers(sample, columns.popularity);
  const isPopularityFraction =
    popularities.every(value => value <= 1) &&
    !popularities.every(Number.isInteger);
  const featureValues = FEATURES.map(feature =>
    readNumbers(sample, columns[feature]),
  );
  const hasPercentages = featureValues.some(
    values => getUpperValue(values) > 10,
  );
  return {
    durationUnit: detectDurationUnit(columns.duration, sample),
    maxPopularity: isPopularityFraction ? 1 : 100,
    maxByFeature: Object.fromEntries(
      FEATURES.map((feature, index) => [
        feature,
        detectFeatureMax(featureValues[index], hasPercentages),
      ]),
    ) as Scales['maxByFeature'],
  };
}

function detectFeatureMax(
  values: number[],
  hasPercentages: boolean,
): number | null {
  const isIntegral = values.every(Number.isInteger);
  if (getUpperValue(values) <= 1) {
    return hasPercentages && isIntegral ? 100 : 1;
  }
  if (hasPercentages) {
    return 100;
  }
  return isIntegral ? 10 : null;
}

function detectDurationUnit(
  column: Column | undefined,
  sample: string[][],
): DurationUnit {
  const header = column?.header ?? '';
  if (/(?:ms|milliseconds)$/.test(header)) {
    return 'milliseconds';
  }
  if (/(?:mins?|minutes)$/.test(header)) {
    return 'minutes';
  }
  if (/(?:durations|lengths|secs?|seconds)$/.test(header)) {
    return 'seconds';
  }
  const median = getQuantile(
    readNumbers(sample, column).filter(value => value > 0),
    0.5,
  );
  if (median > MAX_MEDIAN_SECONDS) {
    return 'milliseconds';
  }
  return median > 0 && median <= MAX_MEDIAN_MINUTES ? 'minutes' : 'seconds';
}

function readNumbers(sample: string[][], column: Column | undefined): number[] {
  return sample.flatMap(record => parseDecimal(getCell(record, column)) ?? []);
}

/** Not the maximum, so that a few mistyped cells do not change the scale of a column. */
function getUpperValue(values: number[]): number {
  return getQuantile(values, 0.75);
}

function getQuantile(values: number[], fraction: number): number {
  const sorted = values.toSorted((first, second) => first - second);
  return sorted[Math.round((sorted.length - 1) * fraction)] ?? 0;
}
