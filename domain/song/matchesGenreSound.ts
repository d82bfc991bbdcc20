import type { GenreId } from '../../model/genre';
import type { Song } from '../../model/song';
import { parseTitle } from './parseTitle';

export type SongSound = Partial<
  Pick<Song, 'title' | 'energy' | 'acousticness'>
>;

interface SoundLimits {
  minEnergy?: number;
  maxEnergy?: number;
  minAcousticness?: number;
}

const LIMITS_BY_GENRE: Partial<Record<GenreId, SoundLimits>> = {
  dance: { minEnergy: 0.4 },
  metal: { minEnergy: 0.5 },
  punk: { minEnergy: 0.7 },
  chill: { maxEnergy: 0.7 },
  folk: { minAcousticness: 0.35 },
  jazz: { minAcousticness: 0.2 },
  classical: { minAcousticness: 0.6 },
};

/** A remix usually replaces the instruments that define these genres. */
const GENRES_WITHOUT_REMIXES: GenreId[] = [
  'rock',
  'punk',
  'metal',
  'country',
  'folk',
  'jazz',
  'classical',
];

/** Returns false for a song that cannot be in its artist's genre, such as a punk band's ballad. An unknown feature passes. */
export function matchesGenreSound(
  { title = '', energy, acousticness }: SongSound,
  genreId: GenreId,
): boolean {
  if (
    GENRES_WITHOUT_REMIXES.includes(genreId) &&
    parseTitle(title).version === 'remix'
  ) {
    return false;
  }
  const {
    minEnergy = 0,
    maxEnergy = 1,
    minAcousticness = 0,
  } = LIMITS_BY_GENRE[genreId] ?? {};
  return (
    (energy ?? 1) >= minEnergy &&
    (energy ?? 0) <= maxEnergy &&
    (acousticness ?? 1) >= minAcousticness
  );
}
