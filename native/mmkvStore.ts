import { Platform } from 'react-native';
import { LibraryDirectoryPath } from 'react-native-fs';
import { createMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../services/KeyValueStore';

export function createMmkvStore(id: string): KeyValueStore {
  const mmkv = Platform.OS === 'ios' ? openInLibrary(id) : createMMKV({ id });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}

/** MMKV's default location is Documents, where the user could delete it in Files. Version 0.1.0 stored it there. */
function openInLibrary(id: string): MMKV {
  const mmkv = createMMKV({ id, path: `${LibraryDirectoryPath}/mmkv` });
  if (existsMMKV(id)) {
    const documentsMmkv = createMMKV({ id });
    if (mmkv.importAllFrom(documentsMmkv) < documentsMmkv.length) {
      // The disk is full. The next launch repeats the move.
      mmkv.clearAll();
      return documentsMmkv;
    }
    // `deleteMMKV` would free the native instance, which the library calls on each return to the app.
    documentsMmkv.clearAll();
  }
  return mmkv;
}
