import { createStore, del, get, set } from 'idb-keyval';
import type { MusicServices } from '../../services/MusicServices';
import { audioAnalyzer } from './audioAnalyzer';
import { musicFiles } from './musicFiles';

const valueStore = createStore('instep-music', 'values');

export const musicServices: MusicServices = {
  audioAnalyzer,
  musicFiles,
  musicStorage: {
    getString: key => get(key, valueStore),
    setString: (key, value) => set(key, value, valueStore),
    removeKey: key => del(key, valueStore),
  },
};
