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

/** Both are spelled with "(s)". */
const ARTIST_LIST_HEADERS = ['artistnames', 'artistsname'];
/** Under 5 % of the names in a table contain a comma, and about a quarter of songs have several artists. */
const MIN_COMMA_CREDIT_FRACTION = 0.1;
const MIN_COMMA_CREDIT_COUNT = 5;

export type Feature = (typeof FEATURES)[number];

export interface Scales {
  durationFormat: DurationFormat;
  joinsArtistsWithCommas: boolean;
  maxPopularity: number;
  /** Null for a scale that has no linear mapping, such as AcousticBrainz's danceability of 0 to 3. */
  maxByFeature: Record<Feature, number | null>;
}

/** Detects the unit, range or list separator of each column from its header and from `sample`. */
export function detectScales(columns: ColumnMap, sample: string[][]): Scales {
  const popularities = readNumbers(sample, columns.popularity);
  const isPopularityFraction =
    popularities.every(value => value <= 1) &&
    !popularities.every(Number.isInteger);
  const featureValues = FEATURES.map(feature =>
    readNumbers(sample, columns[feature]),
  );
  const hasPercentages = featureValues.some(
    values => calculateUpperQuartile(values) > 10,
  );
  return {
    durationFormat: detectDurationFormat(
      columns.duration?.header ?? '',
      sample.map(record => getCell(record, columns.duration)),
    ),
    joinsArtistsWithCommas: detectCommaSeparator(sample, columns.artist),
    maxPopularity: isPopularityFraction ? 1 : 100,
    maxByFeature: Object.fromEntries(
      FEATURES.map((feature, index) => [
        feature,
        detectFeatureMax(featureValues[index], hasPercentages),
      ]),
    ) as Scales['maxByFeature'],
  };
}

function detectCommaSeparator(
  sample: string[][],
  column: Column | undefined,
): boolean {
  const credits = [...new Set(sample.map(record => getCell(record, column)))];
  const commaCount = credits.filter(credit => credit.includes(',')).length;
  const semicolonCount = credits.filter(credit => credit.includes(';')).length;
  if (semicolonCount > commaCount) {
    return false;
  }
  return (
    ARTIST_LIST_HEADERS.includes(column?.header ?? '') ||
    commaCount >=
      Math.max(
        MIN_COMMA_CREDIT_COUNT,
        credits.length * MIN_COMMA_CREDIT_FRACTION,
      )
  );
}

function detectFeatureMax(
  values: number[],
  hasPercentages: boolean,
): number | null {
  const isIntegral = values.every(Number.isInteger);
  if (calculateUpperQuartile(values) <= 1) {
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
function calculateUpperQuartile(values: number[]): number {
  return calculateQuantile(values, 0.75);
}
