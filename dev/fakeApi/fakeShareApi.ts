import { createUuid } from '../../domain/createUuid';
import { createPublicPlaylist } from '../../domain/sync/resolveTracks';
import { ApiError } from '../../model/errors';
import type { Playlist } from '../../model/playlist';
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
      const tables = openUserTables(backend);
      const playlist = requirePlaylist(
        tables.findPlaylistRow(playlistId)?.playlist,
      );
      const shareId = playlist.shareId ?? createUuid();
      tables.savePlaylist(playlistId, { ...playlist, shareId });
      return { shareId, url: getShareUrl(backend.options.serverUrl, shareId) };
    },

    async revokeLink(playlistId) {
      const tables = openUserTables(backend);
      const playlist = requirePlaylist(
        tables.findPlaylistRow(playlistId)?.playlist,
      );
      tables.savePlaylist(playlistId, { ...playlist, shareId: null });
    },

    async getSharedPlaylist(shareId) {
      backend.beginRequest();
      const row = backend
        .listUserIds()
        .flatMap(userId =>
          new FakeSyncTables(backend, userId).listPlaylistRows(),
        )
        .find(({ playlist }) => playlist?.shareId === shareId);
      return createPublicPlaylist(
        requirePlaylist(row?.playlist),
        songsById,
        new Set(),
      );
    },
  };
}

function requirePlaylist(playlist: Playlist | null | undefined): Playlist {
  if (!playlist) {
    throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
  }
  return playlist;
}
