import type { PublicPlaylist } from '../../model/playlist';
import {
  sharedPlaylistResponseSchema,
  shareLinkSchema,
  type ShareLink,
} from '../../model/share';
import type { HttpTransport } from './HttpTransport';

export interface ShareApi {
  /** Returns the existing link if the playlist has one. */
  createLink(playlistId: string): Promise<ShareLink>;
  revokeLink(playlistId: string): Promise<void>;
  /** Needs no account. Rejects with `not_found` for an unknown or revoked `shareId`. */
  getSharedPlaylist(shareId: string): Promise<PublicPlaylist>;
}

export function createHttpShareApi(transport: HttpTransport): ShareApi {
  return {
    createLink: playlistId =>
      transport.requestJson(shareLinkSchema, {
        method: 'POST',
        url: `/playlists/${playlistId}/share`,
        data: {},
      }),
    revokeLink: playlistId =>
      transport.sendRequest({
        method: 'DELETE',
        url: `/playlists/${playlistId}/share`,
      }),
    async getSharedPlaylist(shareId) {
      const { playlist } = await transport.requestJson(
        sharedPlaylistResponseSchema,
        { url: `/share/${encodeURIComponent(shareId)}` },
      );
      return playlist;
    },
  };
}
