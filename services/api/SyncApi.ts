import {
  putPlaylistResponseSchema,
  putRecordResponseSchema,
  syncResponseSchema,
  type PutPlaylistRequest,
  type PutPlaylistResponse,
  type PutRecordRequest,
  type PutRecordResponse,
  type SyncResponse,
} from '../../model/sync';
import type { HttpTransport } from './HttpTransport';

/** Longer than the default, because a playlist or a page of changes can exceed a megabyte. */
const TRANSFER_TIMEOUT_MS = 30_000;

/** Every call is safe to repeat. */
export interface SyncApi {
  putPlaylist(request: PutPlaylistRequest): Promise<PutPlaylistResponse>;
  deletePlaylist(playlistId: string, baseRevision: number): Promise<void>;
  putRecord(request: PutRecordRequest): Promise<PutRecordResponse>;
  /** Returns the page of changes after `cursor`, or the first page for null. */
  getChanges(cursor: string | null): Promise<SyncResponse>;
}

export function createHttpSyncApi(transport: HttpTransport): SyncApi {
  return {
    putPlaylist: data =>
      transport.requestJson(putPlaylistResponseSchema, {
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
      }),
    getChanges: cursor =>
      transport.requestJson(syncResponseSchema, {
        url: '/sync',
        params: { since: cursor },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
  };
}
