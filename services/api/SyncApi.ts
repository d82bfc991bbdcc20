import {
  receivedPlaylistsSchema,
  putRecordResponseSchema,
  receivedChangesSchema,
  type PutPlaylistJson,
  type ReceivedPlaylists,
  type PutRecordRequest,
  type PutRecordResponse,
  type ReceivedChanges,
} from '../../model/sync';
import type { HttpTransport } from './HttpTransport';

/** Enough for a library import of 3.5 MB at 250 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** Every call is safe to repeat. */
export interface SyncApi {
  putPlaylist(request: PutPlaylistJson): Promise<ReceivedPlaylists>;
  deletePlaylist(playlistId: string, baseRevision: number): Promise<void>;
  putRecord(request: PutRecordRequest): Promise<PutRecordResponse>;
  /** Returns the page of changes after `cursor`, or the first page for null. */
  getChanges(cursor: string | null): Promise<ReceivedChanges>;
}

export function createHttpSyncApi(transport: HttpTransport): SyncApi {
  return {
    putPlaylist: data =>
      transport.requestJson(receivedPlaylistsSchema, {
        method: 'PUT',
        url: '/playlists',
        data,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    deletePlaylist: (playlistId, baseRevision) =>
      transport.sendRequest({
        method: 'DELETE',
        url: `/playlists/${playlistId}`,
        params: { baseRevision },
      }),
    putRecord: data =>
      transport.requestJson(putRecordResponseSchema, {
        method: 'PUT',
        url: '/sync/records',
        data,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    getChanges: cursor =>
      transport.requestJson(receivedChangesSchema, {
        url: '/sync',
        params: { since: cursor },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
  };
}
