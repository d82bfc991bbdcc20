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

/** The text of each setting. It is empty where the setting has no effect. */
interface TuningTexts {
  genres: string;
  decades: string;
  artists: string;
  tolerance: string;
  seeds: string;
  popularity: string;
  explicitSongs: string;
}

export function describeTuning(tuning: Tuning): TuningTexts {
  const artistNames = tuning.artists.map(({ name }) => name);
  const seedCount = tuning.seedSongIds.length;
  return {
    genres: formatGenreFilter(tuning),
    decades: formatDecades(tuning.decades),
    artists: formatNames(artistNames, 'artist'),
    tolerance: `±${tuning.toleranceBpm} BPM`,
    seeds: seedCount > 0 ? formatCount(seedCount, 'seed song') : '',
    popularity:
      tuning.popularity === 0 ? '' : formatPopularity(tuning.popularity),
    explicitSongs: tuning.hideExplicit ? 'No explicit songs' : '',
  };
}

/** Returns, for example, "Indie, Electronic · ±3 BPM · 2 seed songs". */
export function formatTuning(tuning: Tuning): string {
  return Object.values(describeTuning(tuning)).filter(Boolean).join(' · ');
}

export function formatGenres(genreIds: string[]): string {
  return formatNames(
    getGenres(genreIds).map(({ name }) => name),
    'genre',
  );
}

export function formatDecades(decades: number[]): string {
  return formatNames(decades.map(decade => `${decade}s`).sort(), 'decade');
}

function formatGenreFilter({ genres, excludedGenres }: Tuning): string {
  const includedText = formatGenres(genres);
  const excludedText = formatGenres(excludedGenres);
  if (!excludedText) {
    return includedText || 'All genres';
  }
  return includedText
    ? `${includedText} without ${excludedText}`
    : `All but ${excludedText}`;
}

function formatNames(names: string[], noun: string): string {
  return names.length > MAX_LISTED_NAME_COUNT
    ? formatCount(names.length, noun)
    : names.join(', ');
}
