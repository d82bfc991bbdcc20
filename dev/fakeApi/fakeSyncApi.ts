import { createUuid } from '../../domain/createUuid';
import { normalizeSentPlaylist } from '../../domain/sync/normalizeSentPlaylist';
import {
  assertPlaylistQuota,
  resolvePlaylistDeletion,
  resolvePlaylistWrite,
} from '../../domain/sync/resolvePlaylistWrite';
import {
  assertRecordQuota,
  resolveRecordWrite,
} from '../../domain/sync/resolveRecordWrite';
import { resolveOwnPlaylist } from '../../domain/sync/resolveTracks';
import { selectChangePage } from '../../domain/sync/selectChangePage';
import { ApiError } from '../../model/errors';
import { parseRequest } from '../../model/parseRequest';
import type { Playlist } from '../../model/playlist';
import { NOT_AVAILABLE_MESSAGE } from '../../model/share';
import type { Song } from '../../model/song';
import {
  putPlaylistRequestSchema,
  putRecordRequestSchema,
  syncedRecordSchema,
  syncResponseSchema,
  type PutPlaylistRequest,
  type PutRecordRequest,
} from '../../model/sync';
import type { SyncApi } from '../../services/api/SyncApi';
import type { FakeBackend } from './FakeBackend';
import {
  openUserTables,
  type FakeSyncTables,
  type MutationRow,
} from './FakeSyncTables';

export function createFakeSyncApi(
  backend: FakeBackend,
  songs: Song[],
): SyncApi {
  const songsById = new Map(songs.map(song => [song.id, song]));

  function readPlaylist(
    tables: FakeSyncTables,
    id: string | null,
  ): Playlist | null {
    const playlist = id && tables.findPlaylistRow(id)?.playlist;
    return playlist ? resolveOwnPlaylist(playlist, songsById) : null;
  }

  return {
    async putPlaylist(input) {
      const tables = openUserTables(backend);
      const request = parseRequest(putPlaylistRequestSchema, input);
      const { acceptedRevision, conflictCopyId } =
        tables.findMutation(request.mutationId) ??
        writePlaylist(tables, request);
      return {
        playlist: readPlaylist(tables, request.playlist.id),
        conflictCopy: readPlaylist(tables, conflictCopyId),
        acceptedRevision,
      };
    },

    async deletePlaylist(playlistId, baseRevision) {
      const tables = openUserTables(backend);
      const row = tables.findPlaylistRow(playlistId);
      if (!row) {
        throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
      }
      const copy =
        row.playlist &&
        resolvePlaylistDeletion(row.playlist, baseRevision, createUuid());
      if (copy) {
        tables.savePlaylist(copy.id, copy);
      }
      tables.savePlaylist(playlistId, null);
    },

    async putRecord(input) {
      const tables = openUserTables(backend);
      const request = parseRequest(putRecordRequestSchema, input);
      const { acceptedRevision } =
        tables.findMutation(request.mutationId) ?? writeRecord(tables, request);
      return {
        record: syncedRecordSchema.parse(tables.findRecord(request)),
        acceptedRevision,
      };
    },

    async getChanges(cursor) {
      const tables = openUserTables(backend);
      const page = selectChangePage(
        tables.listPlaylistRows(),
        tables.listRecords(),
        Number(cursor),
      );
      return syncResponseSchema.parse({
        ...page,
        playlists: page.playlists.map(playlist =>
          resolveOwnPlaylist(playlist, songsById),
        ),
      });
    },
  };
}

function writePlaylist(
  tables: FakeSyncTables,
  request: PutPlaylistRequest,
): MutationRow {
  const row = tables.findPlaylistRow(request.playlist.id);
  const { playlist, conflictCopy } = resolvePlaylistWrite({
    current: row?.playlist ?? null,
    isDeleted: row?.playlist === null,
    sent: normalizeSentPlaylist(request.playlist, tables.userId),
    baseRevision: request.baseRevision,
    serverTime: new Date(),
    copyId: createUuid(),
  });
  if (!row || conflictCopy) {
    assertPlaylistQuota(tables.countPlaylists());
  }
  for (const version of [conflictCopy, playlist]) {
    if (version) {
      tables.savePlaylist(version.id, version);
    }
  }
  return tables.saveMutation(request.mutationId, {
    acceptedRevision: playlist?.revision ?? null,
    conflictCopyId: conflictCopy?.id ?? null,
  });
}

function writeRecord(
  tables: FakeSyncTables,
  request: PutRecordRequest,
): MutationRow {
  const current = tables.findRecord(request);
  const record = resolveRecordWrite(current, request, new Date());
  if (!current && record?.value) {
    assertRecordQuota(
      request.kind,
      tables
        .listRecords()
        .filter(({ kind, value }) => kind === request.kind && value).length,
    );
  }
  if (record) {
    tables.saveRecord(record);
  }
  return tables.saveMutation(request.mutationId, {
    acceptedRevision: record?.revision ?? null,
    conflictCopyId: null,
  });
}
