import { getGenres } from '../../model/genre';
import type { Tuning } from '../../model/tuning';
import { formatCount } from './numbers';

const MAX_LISTED_NAME_COUNT = 2;
const STRONG_POPULARITY = 60;

export function formatPopularity(popularity: number): string {
  if (popularity === 0) {
    return 'A mix';
  }
  if (popularity > 0) {
    return popularity > STRONG_POPULARITY ? 'Big hits' : 'Better known';
  }
  return popularity < -STRONG_POPULARITY ? 'Deep cuts' : 'Less known';
}

/** Returns, for example, "Indie, Electronic · ±3 BPM · 2 seed songs". */
export function formatTuning(tuning: Tuning): string {
  const genreNames = getGenres(tuning.genres).map(({ name }) => name);
  return [
    tuning.privateSongsOnly && 'My music only',
    formatNames(genreNames, 'genre') || 'All genres',
    formatNames(
      tuning.artists.map(({ name }) => name),
      'artist',
    ),
    `±${tuning.toleranceBpm} BPM`,
    tuning.seedSongIds.length > 0 &&
      formatCount(tuning.seedSongIds.length, 'seed song'),
    tuning.popularity !== 0 && formatPopularity(tuning.popularity),
    tuning.hideExplicit && 'No explicit songs',
  ]
    .filter(Boolean)
    .join(' · ');
}

function formatNames(names: string[], noun: string): string {
  return names.length > MAX_LISTED_NAME_COUNT
    ? formatCount(names.length, noun)
    : names.join(', ');
}
