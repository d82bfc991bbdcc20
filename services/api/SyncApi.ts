import { hasErrorCode } from '../../model/errors';
import {
  versionsResponseSchema,
  type VersionsResponse,
} from '../../model/sync';
import {
  receivedChangesSchema,
  receivedPlaylistsSchema,
  receivedRecordSchema,
  type PlaylistRecoveryJson,
  type PutPlaylistJson,
  type PutRecordJson,
  type ReceivedChanges,
  type ReceivedPlaylists,
  type ReceivedRecord,
  type RecordRecoveryJson,
} from '../../model/syncJson';
import type { HttpRequest, HttpTransport } from './HttpTransport';

/** Enough for a library import of 3.5 MB at 250 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** Every call is safe to repeat. One with an `epoch` that is not the server's rejects with `conflict`. */
export interface SyncApi {
  putPlaylist(request: PutPlaylistJson): Promise<ReceivedPlaylists>;
  deletePlaylist(
    playlistId: string,
    baseRevision: number,
    epoch?: string,
  ): Promise<void>;
  putRecord(request: PutRecordJson): Promise<ReceivedRecord>;
  /** Returns the page of changes after `cursor`, or the first page for null. */
  getChanges(cursor: string | null, epoch?: string): Promise<ReceivedChanges>;
  getVersions(): Promise<VersionsResponse>;
  recoverPlaylist(request: PlaylistRecoveryJson): Promise<void>;
  recoverRecord(request: RecordRecoveryJson): Promise<void>;
}

/** Returns true when the server declined the content of a write. */
export function isRejection(error: unknown): boolean {
  return hasErrorCode(
    error,
    'invalid_request',
    'payload_too_large',
    'quota_exceeded',
  );
}

export function createHttpSyncApi(transport: HttpTransport): SyncApi {
  // Not `requestJson`: it replaces an invalid playlist with null, which here means a deletion.
  function sendLargeRequest<Body>(request: HttpRequest): Promise<Body> {
    return transport.sendRequest({ ...request, timeout: TRANSFER_TIMEOUT_MS });
  }

  return {
    putPlaylist: async data =>
      receivedPlaylistsSchema.parse(
        await sendLargeRequest({ method: 'PUT', url: '/playlists', data }),
      ),
    deletePlaylist: (playlistId, baseRevision, epoch) =>
      transport.sendRequest({
        method: 'DELETE',
        url: `/playlists/${playlistId}`,
        params: { baseRevision, epoch },
      }),
    putRecord: async data =>
      receivedRecordSchema.parse(
        await sendLargeRequest({ method: 'PUT', url: '/sync/records', data }),
      ),
    getChanges: async (since, epoch) =>
      receivedChangesSchema.parse(
        await sendLargeRequest({ url: '/sync', params: { since, epoch } }),
      ),
    getVersions: async () =>
      versionsResponseSchema.parse(
        await sendLargeRequest({ url: '/sync/versions' }),
      ),
    recoverPlaylist: data =>
      sendLargeRequest({
        method: 'POST',
        url: '/sync/recovery/playlists',
        data,
      }),
    recoverRecord: data =>
      sendLargeRequest({ method: 'POST', url: '/sync/recovery/records', data }),
  };
}
