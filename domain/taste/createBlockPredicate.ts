import type { Track } from '../../model/track';
import { deriveSongIdentity } from '../song/deriveSongIdentity';
import { matchesWorkKeys } from '../song/matchesWorkKeys';
import {
  getArtistVerdict,
  getSongVerdict,
  listRatedItems,
  type UserTaste,
} from './UserTaste';

/** The predicate is true for any version of a blocked song, and for a track that credits a blocked artist. */
export function createBlockPredicate(
  taste: UserTaste,
): (track: Track) => boolean {
  const blockedWorkKeys = new Set(
    listRatedItems(taste.songRatings, 'blocked').map(
      song => deriveSongIdentity(song).workKey,
    ),
  );
  return track =>
    getSongVerdict(taste, track.songId) === 'blocked' ||
    track.artistIds.some(id => getArtistVerdict(taste, id) === 'blocked') ||
    (blockedWorkKeys.size > 0 &&
      matchesWorkKeys(deriveSongIdentity(track), blockedWorkKeys));
}
