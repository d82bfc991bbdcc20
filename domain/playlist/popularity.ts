/** The popularity slider sets the centre of a range, which narrows towards either end of the scale. */
import type { Song } from '../../model/song';
import type { Tuning } from '../../model/tuning';

/** A song without a popularity is sampled as if it had this one. */
const NEUTRAL_POPULARITY = 50;
const NEUTRAL_SCORE = 0.5;

/** The lower bounds of bands 1 to 6. The `popularity_band` column has the same definition. */
const BAND_THRESHOLDS = [1, 25, 45, 60, 70, 85];
const POPULAR_BAND_ORDER = [6, 5, 4, 3, 2, 1, 0];
const MIDDLE_BAND_ORDER = [3, 2, 4, 1, 5, 0, 6];
const OBSCURE_BAND_ORDER = [1, 0, 2, 3, 4, 5, 6];
/** Past this value, the slider's range lies in one half of the scale. */
const ONE_SIDED_POPULARITY = 50;

/** Steps of the golden ratio spread any number of consecutive positions evenly over a range. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export function getPopularityBand(song: Song): number {
  const popularity = song.popularity ?? NEUTRAL_POPULARITY;
  return BAND_THRESHOLDS.filter(threshold => popularity >= threshold).length;
}

/** Returns the order in which to sample the bands, for each part of the range of `tuning`. */
export function getPopularityBandOrders({ popularity }: Tuning): number[][] {
  if (popularity > ONE_SIDED_POPULARITY) {
    return [POPULAR_BAND_ORDER];
  }
  if (popularity < -ONE_SIDED_POPULARITY) {
    return [OBSCURE_BAND_ORDER];
  }
  return [POPULAR_BAND_ORDER, MIDDLE_BAND_ORDER, OBSCURE_BAND_ORDER];
}

/** Returns the popularity to aim for at `position`. The first track aims for the top of the range. */
export function getTargetPopularity(
  { popularity }: Tuning,
  position: number,
): number {
  const minPopularity = Math.max(popularity, 0);
  const maxPopularity = Math.min(100 + popularity, 100);
  return (
    maxPopularity -
    (maxPopularity - minPopularity) * ((position * GOLDEN_RATIO) % 1)
  );
}

/** Returns 1 at `targetPopularity`, and 0 a whole scale away. */
export function scorePopularity(song: Song, targetPopularity: number): number {
  // Sources also report 0 for a withdrawn release of a hit, so 0 counts as unknown.
  return song.popularity
    ? 1 - Math.abs(song.popularity - targetPopularity) / 100
    : NEUTRAL_SCORE;
}
