import type { StoreApi } from 'zustand';
import type { PlaybackMode } from '../../domain/playback/playbackMode';
import { NO_SONG_BEATS } from '../../model/beats';
import type { Playlist } from '../../model/playlist';
import type { DeviceSongLookup } from '../../stores/music/DeviceSongLookup';
import { createPlayer } from '../../stores/player/Player';
import { createPlayablePlaylist } from '../factories/playback';
import { FakeAudioPlayer } from '../fakes/FakeAudioPlayer';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { MemoryStore } from '../fakes/MemoryStore';
import { createTestResolver } from './createTestResolver';

/** The player's stores on a FakeAudioPlayer. */
export function createTestPlayer(
  keyValueStore = new MemoryStore(),
  deviceMusic?: StoreApi<DeviceSongLookup>,
) {
  const networkMonitor = new FakeNetworkMonitor();
  const audio = new FakeAudioPlayer(networkMonitor);
  const bpmApi = { getBeats: async () => NO_SONG_BEATS };
  const audioResolver = createTestResolver(bpmApi, audio, deviceMusic);
  const player = createPlayer({
    api: { serverUrl: 'https://instep.test' },
    audioPlayer: audio,
    audioResolver,
    keyValueStore,
    networkMonitor,
  });
  return {
    ...player,
    audio,
    audioResolver,
    bpmApi,
    networkMonitor,
    getState: player.listen.getState,
    changeSettings: player.settings.getState().changeSettings,

    /** Starts `playlist`, and advances the audio clock by `durationS`. */
    async playPlaylist(
      durationS: number,
      playlist: Playlist = createPlayablePlaylist(),
      mode?: PlaybackMode,
    ) {
      player.listen.getState().startPlaylist(playlist, mode);
      await audio.advanceClock(durationS);
      return playlist;
    },
  };
}
