/** The popularity slider sets the share of tracks from the popular end; the others are obscure. */
import type { Song } from '../../model/song';
import type { Tuning } from '../../model/tuning';
import { interpolateScore } from './interpolateScore';

/** The popularity of a song that has none. */
const NEUTRAL_POPULARITY = 50;
/** With the slider at its centre, every song past these values is an equally good fit. */
const OBSCURE_END = 25;
const POPULAR_END = 70;

/** The lower bounds of bands 1 to 6. The `popularity_band` column has the same definition. */
const BAND_THRESHOLDS = [1, OBSCURE_END, 45, 60, POPULAR_END, 85];
const POPULAR_BAND_ORDER = [6, 5, 4, 3, 2, 1, 0];
/** Band 0 is second, because sources also report 0 for a withdrawn release of a hit. */
const OBSCURE_BAND_ORDER = [1, 0, 2, 3, 4, 5, 6];

export function getPopularityBand(song: Song): number {
  const popularity = song.popularity ?? NEUTRAL_POPULARITY;
  return BAND_THRESHOLDS.filter(threshold => popularity >= threshold).length;
}

/** Returns the order in which to sample the bands, for each end that `tuning` draws from. */
export function getPopularityBandOrders(tuning: Tuning): number[][] {
  const share = getPopularShare(tuning);
  return [
    ...(share > 0 ? [POPULAR_BAND_ORDER] : []),
    ...(share < 1 ? [OBSCURE_BAND_ORDER] : []),
  ];
}

/**
 * Returns the popularity to aim for at `position`. The two ends alternate evenly, and an end
 * moves outwards as the slider moves towards it.
 */
export function getTargetPopularity(tuning: Tuning, position: number): number {
  const share = getPopularShare(tuning);
  const isPopular =
    Math.round((position + 1) * share) > Math.round(position * share);
  return isPopular
    ? Math.max(POPULAR_END, 100 * share)
    : Math.min(OBSCURE_END, 100 * share);
}

/** Returns 1 at or past `targetPopularity`, and 0 at the opposite end of the scale. */
export function scorePopularity(song: Song, targetPopularity: number): number {
  return interpolateScore(
    song.popularity ?? NEUTRAL_POPULARITY,
    targetPopularity > NEUTRAL_POPULARITY ? 0 : 100,
    targetPopularity,
  );
}

function getPopularShare({ popularity }: Tuning): number {
  return (popularity + 100) / 200;
}
