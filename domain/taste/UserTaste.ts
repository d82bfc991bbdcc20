/** A user's ratings on top of their imported library: a rating overrides the like that an import gives. */
import type {
  ArtistRatings,
  ListedSong,
  PlaylistHistory,
  Rating,
  SongRatings,
  Verdict,
} from '../../model/rating';
import type { Artist } from '../../model/song';
import type { ImportedLibrary } from './ImportedLibrary';

export interface UserTaste extends PlaylistHistory {
  songRatings: SongRatings;
  artistRatings: ArtistRatings;
  library: ImportedLibrary;
}

export function getSongVerdict(taste: UserTaste, songId: string): Verdict {
  const isImported = taste.library.getIndex().songsById.has(songId);
  return (
    taste.songRatings[songId]?.verdict ?? (isImported ? 'liked' : 'neutral')
  );
}

export function getArtistVerdict(taste: UserTaste, artistId: string): Verdict {
  const isImported = taste.library.getIndex().artistsById.has(artistId);
  return (
    taste.artistRatings[artistId]?.verdict ?? (isImported ? 'liked' : 'neutral')
  );
}

/** Returns true once the user has picked an artist or imported a library. It does not decode the library. */
export function hasChosenArtists({
  artistRatings,
  library,
}: UserTaste): boolean {
  return (
    library.imports.length > 0 ||
    Object.values(artistRatings).some(rating => rating?.verdict === 'liked')
  );
}

export function hasLikedSongs({ songRatings, library }: UserTaste): boolean {
  return (
    library.imports.some(({ matchedSongCount }) => matchedSongCount > 0) ||
    Object.values(songRatings).some(rating => rating?.verdict === 'liked')
  );
}

/** Returns the rated songs, newest first, and then the imported ones. */
export function listLikedSongs(taste: UserTaste): ListedSong[] {
  const importedSongs = [...taste.library.getIndex().songsById.values()].filter(
    ({ id }) => !taste.songRatings[id],
  );
  return [...listRatedItems(taste.songRatings, 'liked'), ...importedSongs];
}

/** Returns the picked artists, newest first, and then the imported ones, by their number of songs. */
export function listLikedArtists(taste: UserTaste): Artist[] {
  const importedArtists = [...taste.library.getIndex().artistsById.values()]
    .filter(({ id }) => !taste.artistRatings[id]?.verdict)
    .sort((first, second) => second.songCount - first.songCount);
  return [...listRatedItems(taste.artistRatings, 'liked'), ...importedArtists];
}

/** Returns the songs or artists that are rated `verdict`, newest first. */
export function listRatedItems<Item extends Rating>(
  ratings: Record<string, Item | null>,
  verdict: Verdict,
): (Item & { id: string })[] {
  return Object.entries(ratings)
    .flatMap(([id, rating]) =>
      rating?.verdict === verdict ? [{ ...rating, id }] : [],
    )
    .sort(
      (first, second) => Date.parse(second.ratedAt) - Date.parse(first.ratedAt),
    );
}
