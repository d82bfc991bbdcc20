import { assertEpoch } from '../../domain/sync/AccountTables';
import { createVersionsResponse } from '../../domain/sync/createVersionsResponse';
import {
  deletePlaylist,
  putPlaylist,
  recoverPlaylist,
} from '../../domain/sync/playlistWrites';
import { putRecord, recoverRecord } from '../../domain/sync/recordWrites';
import { selectChangePage } from '../../domain/sync/selectChangePage';
import { parseRequest } from '../../model/parseRequest';
import type { Song } from '../../model/song';
import {
  playlistRecoverySchema,
  putRecordRequestSchema,
  putRecordResponseSchema,
  recordRecoverySchema,
  syncResponseSchema,
} from '../../model/sync';
import type { SyncApi } from '../../services/api/SyncApi';
import type { FakeBackend } from './FakeBackend';
import { openUserTables, type FakeSyncTables } from './FakeSyncTables';

export function createFakeSyncApi(
  backend: FakeBackend,
  songs: Song[],
): SyncApi {
  const songsById = new Map(songs.map(song => [song.id, song]));
  const runTransaction = async <Result>(
    run: (tables: FakeSyncTables) => Promise<Result>,
  ): Promise<Result> => openUserTables(backend, songsById).runTransaction(run);

  return {
    putPlaylist: request =>
      runTransaction(tables => putPlaylist(tables, request)),
    deletePlaylist: (id, baseRevision, epoch) =>
      runTransaction(tables =>
        deletePlaylist(tables, { id, baseRevision, epoch }),
      ),
    putRecord: request =>
      runTransaction(async tables =>
        putRecordResponseSchema.parse(
          await putRecord(
            tables,
            parseRequest(putRecordRequestSchema, request),
          ),
        ),
      ),
    recoverPlaylist: request =>
      runTransaction(tables =>
        recoverPlaylist(tables, parseRequest(playlistRecoverySchema, request)),
      ),
    recoverRecord: request =>
      runTransaction(tables =>
        recoverRecord(tables, parseRequest(recordRecoverySchema, request)),
      ),

    getChanges: (cursor, epoch) =>
      runTransaction(async tables => {
        assertEpoch(epoch, tables.epoch);
        const page = selectChangePage(
          tables.listPlaylistRows(),
          tables.listRecords(),
          Number(cursor),
        );
        return syncResponseSchema.parse({
          ...page,
          playlists: await tables.resolveMedia(page.playlists),
        });
      }),

    getVersions: () =>
      runTransaction(async tables =>
        createVersionsResponse(
          tables.epoch,
          tables
            .listPlaylistRows()
            .map(row => ({ ...row, revision: row.playlist?.revision ?? null })),
          tables.listRecords(),
        ),
      ),
  };
}
