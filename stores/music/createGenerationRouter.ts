import { createDeviceSongSource } from '../../domain/music/createDeviceSongSource';
import { countFittingSongs } from '../../domain/playlist/countFittingSongs';
import { generatePlaylist } from '../../domain/playlist/generatePlaylist';
import { revisePlaylist } from '../../domain/playlist/revisePlaylist';
import type { SongSource } from '../../domain/playlist/SongSource';
import { deriveSongIdentity } from '../../domain/song/deriveSongIdentity';
import type { UserTaste } from '../../domain/taste/UserTaste';
import { throwIfAborted } from '../../model/errors';
import {
  NO_TASTE,
  type GenerateRequest,
  type GenerationTaste,
} from '../../model/generation';
import type { GenerationApi } from '../../services/api/GenerationApi';
import type { DeviceMusicStore } from './deviceMusicStore';

/** Runs a request on this device when its tuning has `deviceSongsOnly`, and otherwise sends it to `serverApi`. */
export function createGenerationRouter(
  serverApi: GenerationApi,
  deviceMusic: DeviceMusicStore,
  getUserTaste: () => UserTaste,
): GenerationApi {
  /** A rating of a catalogue song also applies to the user's file of it. */
  function getWorkKey(songId: string): string | undefined {
    const deviceSong = deviceMusic.getState().getSong(songId);
    if (deviceSong) {
      return deviceSong.workKey;
    }
    const { songRatings, library } = getUserTaste();
    const ratedSong =
      songRatings[songId] ?? library.getIndex().songsById.get(songId);
    return ratedSong && deriveSongIdentity(ratedSong).workKey;
  }

  function addLikedFiles(taste: GenerationTaste): GenerationTaste {
    const likedWorkKeys = new Set(taste.likedSongIds.map(getWorkKey));
    const fileSongIds = deviceMusic
      .getState()
      .songs.filter(({ workKey }) => likedWorkKeys.has(workKey))
      .map(({ id }) => id);
    return { ...taste, likedSongIds: [...taste.likedSongIds, ...fileSongIds] };
  }

  async function runOnDevice<
    Request extends Pick<GenerateRequest, 'taste'>,
    Response,
  >(
    runRequest: (source: SongSource, request: Request) => Promise<Response>,
    request: Request,
    signal?: AbortSignal,
  ): Promise<Response> {
    await deviceMusic.getState().loadLibrary();
    const { songs, getSong } = deviceMusic.getState();
    const source = createDeviceSongSource({ songs, getSong, getWorkKey });
    const response = await runRequest(source, {
      ...request,
      taste: addLikedFiles(request.taste ?? NO_TASTE),
    });
    throwIfAborted(signal);
    return response;
  }

  return {
    generatePlaylist: (request, signal) =>
      request.tuning.deviceSongsOnly
        ? runOnDevice(generatePlaylist, request, signal)
        : serverApi.generatePlaylist(request, signal),
    revisePlaylist: (request, signal) =>
      request.tuning.deviceSongsOnly
        ? runOnDevice(revisePlaylist, request, signal)
        : serverApi.revisePlaylist(request, signal),
    countFittingSongs: (request, signal) =>
      request.tuning.deviceSongsOnly
        ? runOnDevice(countFittingSongs, request, signal)
        : serverApi.countFittingSongs(request, signal),
  };
}
