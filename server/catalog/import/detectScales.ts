import { calculateQuantile } from '../../../domain/math/statistics';
import { getCell, type Column, type ColumnMap } from './mapColumns';
import { parseDecimal } from './parseCells';
import { detectDurationFormat, type DurationFormat } from './parseDuration';

const FEATURES = [
  'energy',
  'danceability',
  'valence',
  'acousticness',
  'speechiness',
] as const;

export type Feature = (typeof FEATURES)[number];

export interface Scales {
  durationFormat: DurationFormat;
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
    durationFormat: detectDurationFormat(
      columns.duration?.header ?? '',
      sample.map(record => getCell(record, columns.duration)),
    ),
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

function readNumbers(sample: string[][], column: Column | undefined): number[] {
  return sample.flatMap(record => parseDecimal(getCell(record, column)) ?? []);
}

/** Not the maximum, so that a few mistyped cells do not change the scale of a column. */
function getUpperValue(values: number[]): number {
  return calculateQuantile(values, 0.75);
}
