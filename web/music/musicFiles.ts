import { createStore, del, entries, get, set } from 'idb-keyval';
import { createUuid } from '../../domain/createUuid';
import type { DeviceFile } from '../../model/deviceSong';
import type { MusicFiles } from '../../services/MusicServices';
import { createPickedFile, openFileDialog } from '../filePicker';
import { keepClientOffline } from './keepClientOffline';

/** A file's path is its key. */
const fileStore = createStore('instep-music-files', 'files');

export const musicFiles: MusicFiles = {
  scanLocation: null,

  async pickFiles() {
    const files = await openFileDialog('audio', true);
    if (files.length > 0) {
      // Otherwise the browser can evict the files when the disk is nearly full.
      navigator.storage?.persist();
    }
    return files.map(file => ({ saveCopy: () => saveCopy(file) }));
  },

  async listCopies() {
    // Only My music calls this, so other visitors download nothing extra. Offline, the stored client stays.
    keepClientOffline().catch(() => undefined);
    const files = await entries<string, File>(fileStore);
    return files.map(([path, file]) => createDeviceFile(path, file));
  },

  scanFiles: async () => [],

  openFile: ({ path, name, sizeBytes }) => ({
    name,
    sizeBytes,
    async readBytes(offset, length) {
      const file = await get<File>(path, fileStore);
      if (!file) {
        throw new Error(`No stored file has the path ${path}`);
      }
      return createPickedFile(file).readBytes(offset, length);
    },
  }),

  async readAudio({ path }) {
    const file = await get<File>(path, fileStore);
    return file ? file.arrayBuffer() : null;
  },

  deleteCopy: ({ path }) => del(path, fileStore),
};

async function saveCopy(file: File): Promise<DeviceFile> {
  const path = createUuid();
  await set(path, file, fileStore);
  return createDeviceFile(path, file);
}

function createDeviceFile(path: string, { name, size }: File): DeviceFile {
  return { path, name, sizeBytes: size, isCopy: true };
}
