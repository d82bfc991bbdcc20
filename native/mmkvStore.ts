import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../services/KeyValueStore';

export function createMmkvStore(id: string): KeyValueStore {
  const mmkv = createMMKV({ id });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
