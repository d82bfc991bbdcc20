/** The playlist writes of the server and of FakeApiClient. */
import { ApiError } from '../../model/errors';
import { parseRequest } from '../../model/parseRequest';
import { MAX_PLAYLIST_COUNT, type Playlist } from '../../model/playlist';
import { NOT_AVAILABLE_MESSAGE } from '../../model/share';
import {
  putPlaylistRequestSchema,
  type DeletePlaylistRequest,
  type PlaylistRecovery,
  type PutPlaylistResponse,
} from '../../model/sync';
import type { PutPlaylistJson } from '../../model/syncJson';
import { createUuid } from '../createUuid';
import { formatCount } from '../format/numbers';
import {
  assertEpoch,
  runMutation,
  type AccountTables,
  type MutationOutcome,
  type StoredPlaylist,
} from './AccountTables';
import { capTimestamp } from './capTimestamp';
import { normalizeSentPlaylist } from './normalizeSentPlaylist';
import { preserveUnknownValues } from './preserveUnknownValues';
import { resolvePlaylistRecovery } from './resolveRecovery';
import {
  createConflictCopy,
  resolvePlaylistWrite,
} from './resolvePlaylistWrite';
import { incrementVector, REVOCATIONS_KEY } from './versionVector';

/** A field that `request.playlist` omits keeps its stored value, because an older client does not know it. */
export async function putPlaylist(
  tables: AccountTables,
  request: PutPlaylistJson,
): Promise<PutPlaylistResponse> {
  assertEpoch(request.epoch, tables.epoch);
  const { acceptedRevision, conflictCopyId } = await runMutation(
    tables,
    request.mutationId,
    () => writePlaylist(tables, request),
  );
  const rows = [
    await tables.findPlaylist(request.playlist.id),
    conflictCopyId ? await tables.findPlaylist(conflictCopyId) : null,
  ].filter(row => row !== null);
  const playlists = await tables.resolveMedia(
    rows.flatMap(row => row.playlist ?? []),
  );
  return {
    playlist: playlists.find(({ id }) => id !== conflictCopyId) ?? null,
    conflictCopy: playlists.find(({ id }) => id === conflictCopyId) ?? null,
    acceptedRevision,
    playlistVectors: Object.fromEntries(rows.map(row => [row.id, row.vector])),
  };
}

/** An edit that the deleting device has not seen becomes a copy. */
export async function deletePlaylist(
  tables: AccountTables,
  { id, baseRevision, epoch }: DeletePlaylistRequest,
): Promise<void> {
  assertEpoch(epoch, tables.epoch);
  const stored = await tables.findPlaylist(id);
  if (!stored) {
    throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
  }
  if (!stored.playlist) {
    return;
  }
  if (stored.playlist.revision !== baseRevision) {
    await saveCopy(tables, createConflictCopy(stored.playlist, createUuid()));
  }
  await tables.savePlaylist({
    id,
    playlist: null,
    vector: incrementVector(stored.vector, tables.epoch),
  });
}

/** Merges a version that a device has and that the database lost in a restore. */
export async function recoverPlaylist(
  tables: AccountTables,
  { epoch, id, playlist, vector }: PlaylistRecovery,
): Promise<void> {
  assertEpoch(epoch, tables.epoch);
  const stored = await tables.findPlaylist(id);
  const lostPlaylist = playlist && {
    ...normalizeSentPlaylist({ ...playlist, id }, tables.userId),
    updatedAt: capTimestamp(playlist.updatedAt, new Date()),
    // A client could otherwise claim a link that was another user's.
    shareId: null,
  };
  const { merged, conflictCopy } = resolvePlaylistRecovery(
    stored,
    { id, playlist: lostPlaylist, vector },
    createUuid(),
  );
  if (conflictCopy || (!stored && lostPlaylist)) {
    await assertPlaylistQuota(tables);
  }
  if (conflictCopy) {
    await saveCopy(tables, conflictCopy);
  }
  await tables.savePlaylist(merged);
}

/**
 * Returns the playlist's share id, which is `newShareId` if it had none. The revision stays, so that
 * sharing never conflicts with another device's pending edit.
 */
export async function createShareId(
  tables: AccountTables,
  id: string,
  newShareId: string,
): Promise<string> {
  const { playlist, vector } = await requirePlaylist(tables, id);
  if (playlist.shareId === null) {
    await tables.savePlaylist({
      id,
      playlist: { ...playlist, shareId: newShareId },
      vector,
    });
  }
  return playlist.shareId ?? newShareId;
}

export async function revokeShareId(
  tables: AccountTables,
  id: string,
): Promise<void> {
  const { playlist, vector } = await requirePlaylist(tables, id);
  await tables.savePlaylist({
    id,
    playlist: { ...playlist, shareId: null },
    vector: incrementVector(vector, REVOCATIONS_KEY),
  });
}

async function writePlaylist(
  tables: AccountTables,
  request: PutPlaylistJson,
): Promise<MutationOutcome> {
  const stored = await tables.findPlaylist(request.playlist.id);
  const completeRequest = parseRequest(putPlaylistRequestSchema, {
    ...request,
    playlist: preserveUnknownValues({
      stored: stored?.playlist,
      edited: request.playlist,
    }),
  });
  const { playlist, conflictCopy } = resolvePlaylistWrite({
    current: stored?.playlist ?? null,
    isDeleted: stored?.playlist === null,
    sent: normalizeSentPlaylist(completeRequest.playlist, tables.userId),
    baseRevision: request.baseRevision,
    serverTime: new Date(),
    copyId: createUuid(),
  });
  if (!stored || conflictCopy) {
    await assertPlaylistQuota(tables);
  }
  if (conflictCopy) {
    await saveCopy(tables, conflictCopy);
  }
  if (playlist) {
    await tables.savePlaylist({
      id: playlist.id,
      playlist,
      vector: incrementVector(stored?.vector ?? {}, tables.epoch),
    });
  }
  return {
    acceptedRevision: playlist?.revision ?? null,
    conflictCopyId: conflictCopy?.id ?? null,
  };
}

function saveCopy(tables: AccountTables, copy: Playlist): Promise<void> {
  return tables.savePlaylist({
    id: copy.id,
    playlist: copy,
    vector: incrementVector({}, tables.epoch),
  });
}

async function requirePlaylist(
  tables: AccountTables,
  id: string,
): Promise<StoredPlaylist & { playlist: Playlist }> {
  const stored = await tables.findPlaylist(id);
  if (!stored?.playlist) {
    throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
  }
  return { ...stored, playlist: stored.playlist };
}

async function assertPlaylistQuota(tables: AccountTables): Promise<void> {
  if ((await tables.countPlaylists()) >= MAX_PLAYLIST_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      `An account holds up to ${formatCount(MAX_PLAYLIST_COUNT, 'playlist')}. Delete one to make room.`,
    );
  }
}
