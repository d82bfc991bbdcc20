import {
  playlistSchema,
  type Playlist,
  type PublicPlaylist,
} from '../../model/playlist';
import { DEFAULT_TUNING } from '../../model/tuning';
import { removeTracks } from '../playlist/playlistEdits';
import { isSameJson } from './isSameJson';

/** The copy has no private tracks, because a shared playlist holds only placeholders for them. */
export function copySharedPlaylist(
  sharedPlaylist: PublicPlaylist,
  fields: Pick<Playlist, 'id' | 'updatedAt'>,
): Playlist {
  const privateSongIds = sharedPlaylist.tracks
    .filter(track => track.isPrivate)
    .map(track => track.songId);
  return removeTracks(
    playlistSchema.parse({
      ...sharedPlaylist,
      ...fields,
      tuning: DEFAULT_TUNING,
    }),
    privateSongIds,
  );
}

/** True when `playlist` has the title and the public songs of `sharedPlaylist`. */
export function isCopyOfSharedPlaylist(
  playlist: Playlist,
  sharedPlaylist: PublicPlaylist,
): boolean {
  return (
    playlist.title === sharedPlaylist.title &&
    isSameJson(listPublicSongIds(playlist), listPublicSongIds(sharedPlaylist))
  );
}

function listPublicSongIds({ tracks }: PublicPlaylist): string[] {
  return tracks.filter(track => !track.isPrivate).map(track => track.songId);
}
