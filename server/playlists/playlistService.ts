import {
  resolveOwnPlaylist,
  type SongsById,
} from '../../domain/sync/resolveTracks';
import type { Playlist } from '../../model/playlist';
import { SYNC_PAGE_SIZE, type PlaylistsResponse } from '../../model/sync';
import { findSongsByIds } from '../catalog/songRepository';
import type { Database } from '../database/Database';
import type { ServerContext } from '../ServerContext';
import { truncatePage } from '../sync/truncatePage';
import { findPlaylistsByIds, findPlaylistSizes } from './playlistRepository';

export async function listPlaylists(
  { database }: ServerContext,
  userId: string,
  cursor?: string,
): Promise<PlaylistsResponse> {
  const sizes = await findPlaylistSizes(
    database,
    userId,
    cursor,
    SYNC_PAGE_SIZE + 1,
  );
  const ids = truncatePage(sizes).map(({ id }) => id);
  const playlists = await findPlaylistsByIds(database, userId, ids);
  const hasMore = sizes.length > ids.length;
  return {
    playlists: await resolveOwnPlaylists(database, userId, playlists),
    cursor: hasMore ? ids[ids.length - 1] : null,
    hasMore,
  };
}

export async function resolveOwnPlaylists(
  database: Database,
  userId: string,
  playlists: Playlist[],
): Promise<Playlist[]> {
  const songs = await findTrackSongs(database, userId, playlists);
  return playlists.map(playlist => resolveOwnPlaylist(playlist, songs));
}

/** With a null `userId`, the result has no private songs. */
export async function findTrackSongs(
  database: Database,
  userId: string | null,
  playlists: Playlist[],
): Promise<SongsById> {
  const songIds = new Set(
    playlists.flatMap(({ tracks }) => tracks.map(({ songId }) => songId)),
  );
  const songs = await findSongsByIds(database, [...songIds], userId);
  return new Map(songs.map(song => [song.id, song]));
}
