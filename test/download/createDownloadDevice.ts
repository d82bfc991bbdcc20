import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Track } from '../../model/track';
import { DownloadedSongs } from '../../stores/download/DownloadedSongs';
import { createDownloadStore } from '../../stores/download/downloadStore';
import { AudioResolver } from '../../stores/player/AudioResolver';
import { FakeAudioPlayer } from '../fakes/FakeAudioPlayer';
import { FakeDownloadFiles } from '../fakes/FakeDownloadFiles';
import { createMusicDevice } from '../music/createMusicDevice';
import type { Device } from '../sync/createDevice';

/** Adds the download stores to `device`. Pass the `files` of an earlier result for a restart. */
export async function createDownloadDevice(
  device: Device,
  files = new FakeDownloadFiles(device.networkMonitor),
) {
  const audioPlayer = new FakeAudioPlayer(device.networkMonitor);
  const services = { ...device, audioPlayer, downloadFiles: files };
  const music = createMusicDevice();
  const downloadedSongs = new DownloadedSongs(services);
  const audioResolver = new AudioResolver(
    services,
    music.deviceMusic,
    downloadedSongs,
  );
  const downloads = createDownloadStore(
    services,
    { ...device, audioResolver, downloadedSongs },
    device.clock,
  );
  await audioResolver.loadLibrary();
  await flushPromises();

  return {
    ...device,
    audioPlayer,
    audioResolver,
    downloads,
    files,
    music,
    countTracks: (playlistId: string) =>
      audioResolver.countOfflineTracks(device.getPlaylist(playlistId).tracks),
    listStoredUrls: () =>
      [...files.files]
        .filter(([name]) => !name.endsWith('.json'))
        .map(([, { content }]) => content),

    /** Saves and downloads a playlist of `tracks`, and returns its id. */
    async downloadTracks(...tracks: Track[]) {
      const playlistId = device.addPlaylist({ tracks });
      downloads.getState().downloadPlaylist(playlistId);
      await flushPromises();
      return playlistId;
    },

    async replaceTracks(playlistId: string, tracks: Track[]) {
      device.shelf
        .getState()
        .updatePlaylist(playlistId, playlist => ({ ...playlist, tracks }));
      await flushPromises();
    },
  };
}
