import { createStore, del, entries, get, set } from 'idb-keyval';
import type { HttpTransport } from '../services/api/HttpTransport';
import {
  createNoSpaceError,
  type DownloadFiles,
} from '../services/DownloadFiles';

/** Covers the largest song on a slow mobile connection. */
const DOWNLOAD_TIMEOUT_MS = 600_000;

const fileStore = createStore('instep-downloads', 'files');

export function createDownloadFiles(
  transport: Pick<HttpTransport, 'sendRequest'>,
): DownloadFiles {
  return {
    async listFiles() {
      const files = await entries<string, Blob>(fileStore);
      return new Map(files.map(([name, blob]) => [name, blob.size]));
    },

    async downloadFile(url, name, { signal, onProgress }) {
      // Otherwise the browser can evict the files when the disk is nearly full.
      navigator.storage?.persist();
      const blob = await transport.sendRequest<Blob>({
        url,
        signal,
        responseType: 'blob',
        timeout: DOWNLOAD_TIMEOUT_MS,
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      await writeBlob(name, blob);
    },

    writeText: (name, text) => writeBlob(name, new Blob([text])),

    readText: async name => (await readBlob(name)).text(),

    readAudio: async name => (await readBlob(name)).arrayBuffer(),

    deleteFile: name => del(name, fileStore),
  };
}

async function readBlob(name: string): Promise<Blob> {
  const blob = await get<Blob>(name, fileStore);
  if (!blob) {
    throw new Error(`No download has the name ${name}`);
  }
  return blob;
}

async function writeBlob(name: string, blob: Blob): Promise<void> {
  try {
    await set(name, blob, fileStore);
  } catch (error) {
    const isStorageFull =
      error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isStorageFull ? createNoSpaceError() : error;
  }
}
