import { randomUUID } from 'node:crypto';
import { normalizeSentPlaylist } from '../../domain/sync/normalizeSentPlaylist';
import {
  assertPlaylistQuota,
  resolvePlaylistDeletion,
  resolvePlaylistWrite,
} from '../../domain/sync/resolvePlaylistWrite';
import {
  resolveOwnPlaylist,
  type SongsById,
} from '../../domain/sync/resolveTracks';
import { ApiError } from '../../model/errors';
import type { Playlist } from '../../model/playlist';
import { NOT_AVAILABLE_MESSAGE } from '../../model/share';
import {
  SYNC_PAGE_SIZE,
  type PlaylistsResponse,
  type PutPlaylistRequest,
  type PutPlaylistResponse,
} from '../../model/sync';
import { runUserTransaction } from '../auth/runUserTransaction';
import { findSongsByIds } from '../catalog/songRepository';
import type { Database } from '../database/Database';
import type { ServerContext } from '../ServerContext';
import { runMutation } from '../sync/changeRepository';
import type { MutationOutcome } from '../sync/SyncTables';
import { truncatePage } from '../sync/truncatePage';
import {
  countPlaylists,
  findPlaylist,
  findPlaylistChange,
  findPlaylistsByIds,
  findPlaylistSizes,
  savePlaylist,
  saveTombstone,
} from './playlistRepository';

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

export async function putPlaylist(
  { database }: ServerContext,
  userId: string,
  request: PutPlaylistRequest,
): Promise<PutPlaylistResponse> {
  const { acceptedRevision, conflictCopyId } = await runMutation(
    database,
    userId,
    request.mutationId,
    transaction => writePlaylist(transaction, userId, request),
  );
  return {
    playlist: await readOwnPlaylist(database, userId, request.playlist.id),
    conflictCopy: conflictCopyId
      ? await readOwnPlaylist(database, userId, conflictCopyId)
      : null,
    acceptedRevision,
  };
}

export function deletePlaylist(
  { database }: ServerContext,
  userId: string,
  playlistId: string,
  baseRevision: number,
): Promise<void> {
  return runUserTransaction(database, userId, async transaction => {
    const change = await findPlaylistChange(transaction, userId, playlistId);
    if (!change) {
      throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
    }
    if (!change.playlist) {
      return;
    }
    const conflictCopy = resolvePlaylistDeletion(
      change.playlist,
      baseRevision,
      randomUUID(),
    );
    if (conflictCopy) {
      await savePlaylist(transaction, userId, conflictCopy);
    }
    await saveTombstone(transaction, userId, playlistId);
  });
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

async function readOwnPlaylist(
  database: Database,
  userId: string,
  playlistId: string,
): Promise<Playlist | null> {
  const playlist = await findPlaylist(database, userId, playlistId);
  return (
    playlist &&
    resolveOwnPlaylist(
      playlist,
      await findTrackSongs(database, userId, [playlist]),
    )
  );
}

async function writePlaylist(
  transaction: Database,
  userId: string,
  request: PutPlaylistRequest,
): Promise<MutationOutcome> {
  const change = await findPlaylistChange(
    transaction,
    userId,
    request.playlist.id,
  );
  const { playlist, conflictCopy } = resolvePlaylistWrite({
    current: change?.playlist ?? null,
    isDeleted: change?.playlist === null,
    sent: normalizeSentPlaylist(request.playlist, userId),
    baseRevision: request.baseRevision,
    serverTime: new Date(),
    copyId: randomUUID(),
  });
  if (!change || conflictCopy) {
    assertPlaylistQuota(await countPlaylists(transaction, userId));
  }
  if (conflictCopy) {
    await savePlaylist(transaction, userId, conflictCopy);
  }
  if (playlist) {
    await savePlaylist(transaction, userId, playlist);
  }
  return {
    acceptedRevision: playlist?.revision ?? null,
    conflictCopyId: conflictCopy?.id ?? null,
  };
}
