/** The popularity slider sets the share of tracks from the popular end; the others are obscure. */
import type { Song } from '../../model/song';
import type { Tuning } from '../../model/tuning';
import { NEUTRAL_POPULARITY } from './SongSource';

export function getPopularShare({ popularity }: Tuning): number {
  return (popularity + 100) / 200;
}

/** Spreads the popular tracks evenly over the positions. */
export function isPopularPosition(tuning: Tuning, position: number): boolean {
  const share = getPopularShare(tuning);
  return Math.round((position + 1) * share) > Math.round(position * share);
}

/** Returns 1 at the requested end of the scale and 0 at the other. */
export function scorePopularity(song: Song, isPopular: boolean): number {
  const level = (song.popularity ?? NEUTRAL_POPULARITY) / 100;
  return isPopular ? level : 1 - level;
}
