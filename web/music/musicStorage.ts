import { createStore, del, get, update as updateValue } from 'idb-keyval';
import type { MusicStorage } from '../../services/MusicServices';

const DATABASE_NAME = 'instep-music';

const valueStore = createStore(DATABASE_NAME, 'values');
/** IndexedDB has no change event, so a tab posts each key that it updates to the others. */
const changeChannel = new BroadcastChannel(DATABASE_NAME);

export const musicStorage: MusicStorage = {
  getString: key => get(key, valueStore),

  async updateString(key, update) {
    await updateValue(key, update, valueStore);
    changeChannel.postMessage(key);
  },

  removeKey: key => del(key, valueStore),

  subscribeToExternalChanges(listener) {
    function handleMessage({ data: key }: MessageEvent<string>): void {
      listener(key);
    }
    changeChannel.addEventListener('message', handleMessage);
    return () => changeChannel.removeEventListener('message', handleMessage);
  },
};
