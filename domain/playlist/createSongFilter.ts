import type { GenerationTaste } from '../../model/generation';
import type { Tuning } from '../../model/tuning';
import { isCleanSong } from '../song/explicitContent';
import { matchesWorkKeys } from '../song/matchesWorkKeys';
import type { SongSummary } from './SongSource';

export interface SongFilterOptions {
  tuning: Tuning;
  taste: GenerationTaste;
  excludedWorkKeys: Set<string>;
}

export type SongFilter = (song: SongSummary) => boolean;

/** Returns the test of every rule that depends on neither the tempo nor the other tracks. */
export function createSongFilter({
  tuning,
  taste,
  excludedWorkKeys,
}: SongFilterOptions): SongFilter {
  const blockedArtistIds = new Set(taste.blockedArtistIds);
  const blockedWorkKeys = new Set(taste.blockedWorkKeys);
  const likedSongIds = new Set(taste.likedSongIds);
  return song =>
    (passesGenres(tuning, song) || hasFavouredArtist(tuning, song)) &&
    matchesDecades(song, tuning.decades) &&
    (!tuning.hideExplicit || isCleanSong(song)) &&
    (!tuning.privateSongsOnly || song.isPrivate) &&
    (!tuning.likedSongsOnly || likedSongIds.has(song.id)) &&
    !excludedWorkKeys.has(song.workKey) &&
    !matchesWorkKeys(song, blockedWorkKeys) &&
    !song.artistIds.some(id => blockedArtistIds.has(id));
}

/** An empty `genres` admits every song. */
export function matchesGenres(song: SongSummary, genres: string[]): boolean {
  return (
    genres.length === 0 || genres.some(genre => song.genres.includes(genre))
  );
}

/** An empty `decades` admits every song. */
export function matchesDecades(
  { year }: SongSummary,
  decades: number[],
): boolean {
  return (
    decades.length === 0 ||
    (year !== null && decades.includes(year - (year % 10)))
  );
}

function passesGenres(
  { genres, excludedGenres }: Tuning,
  song: SongSummary,
): boolean {
  return (
    matchesGenres(song, genres) &&
    !excludedGenres.some(genre => song.genres.includes(genre))
  );
}

function hasFavouredArtist({ artists }: Tuning, song: SongSummary): boolean {
  return artists.some(({ id }) => song.artistIds.includes(id));
}
