import { createUuid } from '../../domain/createUuid';
import { createShareId, revokeShareId } from '../../domain/sync/playlistWrites';
import { createPublicPlaylist } from '../../domain/sync/resolveTracks';
import { ApiError } from '../../model/errors';
import { getShareUrl, NOT_AVAILABLE_MESSAGE } from '../../model/share';
import type { Song } from '../../model/song';
import type { ShareApi } from '../../services/api/ShareApi';
import type { FakeBackend } from './FakeBackend';
import { FakeSyncTables, openUserTables } from './FakeSyncTables';

export function createFakeShareApi(
  backend: FakeBackend,
  songs: Song[],
): ShareApi {
  const songsById = new Map(songs.map(song => [song.id, song]));
  return {
    async createLink(playlistId) {
      const shareId = await openUserTables(backend, songsById).runTransaction(
        tables => createShareId(tables, playlistId, createUuid()),
      );
      return { shareId, url: getShareUrl(backend.options.serverUrl, shareId) };
    },

    async revokeLink(playlistId) {
      await openUserTables(backend, songsById).runTransaction(tables =>
        revokeShareId(tables, playlistId),
      );
    },

    async getSharedPlaylist(shareId) {
      backend.beginRequest();
      const row = backend
        .listUserIds()
        .flatMap(userId =>
          new FakeSyncTables(backend, songsById, userId).listPlaylistRows(),
        )
        .find(({ playlist }) => playlist?.shareId === shareId);
      if (!row?.playlist) {
        throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
      }
      return createPublicPlaylist(row.playlist, songsById, new Set());
    },
  };
}
