import { decodeAudioData } from 'react-native-audio-api';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../domain/signal/sampleRate';
import { listChannels } from '../../services/audio/listChannels';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type {
  AudioAnalyzer,
  MusicServices,
  MusicStorage,
} from '../../services/MusicServices';
import { createMmkvStore } from '../mmkvStore';
import { measureAudioWorklet } from './measureAudioWorklet';
import { musicFiles } from './musicFiles';

export function createNativeMusicServices(): MusicServices {
  return {
    audioAnalyzer: createAudioAnalyzer(),
    musicFiles,
    musicStorage: createMusicStorage(),
  };
}

function createAudioAnalyzer(): AudioAnalyzer {
  let runtime: WorkletRuntime | null = null;
  return {
    decodeAudio: async audio =>
      listChannels(await decodeAudioData(audio, ANALYSIS_SAMPLE_RATE_HZ)),

    measureAudio(channels) {
      runtime ??= createWorkletRuntime({
        name: 'analysis',
        enableEventLoop: false,
      });
      return runOnRuntimeAsync(runtime, measureAudioWorklet, channels);
    },
  };
}

/** MMKV reads its whole file when it opens, so it opens on first use. */
function createMusicStorage(): MusicStorage {
  let store: KeyValueStore | null = null;
  const getStore = (): KeyValueStore => (store ??= createMmkvStore('music'));
  return {
    getString: async key => getStore().getString(key),
    updateString: async (key, update) =>
      getStore().setString(key, update(getStore().getString(key))),
    removeKey: async key => getStore().removeKey(key),
  };
}
