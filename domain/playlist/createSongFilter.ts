import type { GenerationTaste } from '../../model/generation';
import type { Song } from '../../model/song';
import type { Tuning } from '../../model/tuning';
import type { SongSummary } from './SongSource';

export interface SongFilterOptions {
  tuning: Tuning;
  taste: GenerationTaste;
  /** No version of these songs passes. */
  excludedSongs: Song[];
}

export type SongFilter = (song: SongSummary) => boolean;

/** Returns the test of every rule that depends on neither the tempo nor the other tracks. */
export function createSongFilter({
  tuning,
  taste,
  excludedSongs,
}: SongFilterOptions): SongFilter {
  const excludedWorkKeys = new Set(excludedSongs.map(song => song.workKey));
  const blockedArtistIds = new Set(taste.blockedArtistIds);
  const likedSongIds = new Set(taste.likedSongIds);
  return song =>
    (passesGenres(tuning, song) || hasFavouredArtist(tuning, song)) &&
    !(tuning.hideExplicit && song.explicit) &&
    (!tuning.privateSongsOnly || song.isPrivate) &&
    (!tuning.likedSongsOnly || likedSongIds.has(song.id)) &&
    !excludedWorkKeys.has(song.workKey) &&
    !song.artistIds.some(id => blockedArtistIds.has(id));
}

function passesGenres(
  { genres, excludedGenres }: Tuning,
  song: SongSummary,
): boolean {
  const hasGenre = (genre: string): boolean => song.genres.includes(genre);
  return (
    (genres.length === 0 || genres.some(hasGenre)) &&
    !excludedGenres.some(hasGenre)
  );
}

function hasFavouredArtist({ artists }: Tuning, song: SongSummary): boolean {
  return artists.some(({ id }) => song.artistIds.includes(id));
}
