import { createStore, type StoreApi } from 'zustand';
import type { BpmApi } from '../../services/api/BpmApi';
import type { AudioScheduler } from '../../services/AudioPlayer';
import { DownloadedSongs } from '../../stores/download/DownloadedSongs';
import type { DeviceSongLookup } from '../../stores/music/DeviceSongLookup';
import { AudioResolver } from '../../stores/player/AudioResolver';
import { FakeDownloadFiles } from '../fakes/FakeDownloadFiles';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';

/** A resolver on a device without downloads and, by default, without music. */
export function createTestResolver(
  bpmApi: Pick<BpmApi, 'getBeats'>,
  audioPlayer: AudioScheduler,
  deviceMusic = createEmptyDeviceMusic(),
): AudioResolver {
  const services = {
    api: { bpm: bpmApi },
    audioPlayer,
    downloadFiles: new FakeDownloadFiles(new FakeNetworkMonitor()),
  };
  return new AudioResolver(
    services,
    deviceMusic,
    new DownloadedSongs(services),
  );
}

function createEmptyDeviceMusic(): StoreApi<DeviceSongLookup> {
  return createStore<DeviceSongLookup>(() => ({
    isLoaded: true,
    async loadLibrary() {},
    findSong: () => null,
    readAudio: () => Promise.reject(new Error('The device has no music')),
    loadBeats: async () => null,
  }));
}
