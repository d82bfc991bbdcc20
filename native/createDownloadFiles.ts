import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { Platform } from 'react-native';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stopDownload,
  unlink,
  writeFile,
} from 'react-native-fs';
import { createUuid } from '../domain/createUuid';
import type { HttpTransport } from '../services/api/HttpTransport';
import type { TransferOptions } from '../services/api/postAudioFile';
import type { DownloadFiles } from '../services/DownloadFiles';
import { requireFreeSpace, toFileUri } from './localFiles';

/** The system does not purge this directory, and Files does not show it. */
const DIRECTORY = `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/downloads`;
const PROGRESS_INTERVAL_MS = 250;

export function createDownloadFiles(
  transport: Pick<HttpTransport, 'sendRequest'>,
): DownloadFiles {
  return {
    async listFiles() {
      const items = (await exists(DIRECTORY)) ? await readDir(DIRECTORY) : [];
      return new Map(items.map(({ name, size }) => [name, size]));
    },

    downloadFile: (url, name, options) =>
      writeAtomically(name, path =>
        transport.sendRequest({
          url,
          signal: options.signal,
          adapter: config => downloadToPath(config, path, options),
        }),
      ),

    writeText: (name, text) =>
      writeAtomically(name, path => writeFile(path, text)),

    readText: name => readFile(`${DIRECTORY}/${name}`),

    readAudio: async name => toFileUri(`${DIRECTORY}/${name}`),

    deleteFile: name => unlink(`${DIRECTORY}/${name}`),
  };
}

/** `writeContent` fills a temporary file, which is then renamed to `name`. */
async function writeAtomically(
  name: string,
  writeContent: (path: string) => Promise<void>,
): Promise<void> {
  await requireFreeSpace();
  const temporaryPath = `${CachesDirectoryPath}/download-${createUuid()}`;
  try {
    await writeContent(temporaryPath);
    await mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(temporaryPath, `${DIRECTORY}/${name}`);
  } catch (error) {
    // The library's errors have no code for a full disk.
    await requireFreeSpace();
    throw error;
  } finally {
    if (await exists(temporaryPath)) {
      await unlink(temporaryPath);
    }
  }
}

/** An axios adapter that streams the response body to `path`, so that it never enters the JavaScript heap. */
function downloadToPath(
  config: InternalAxiosRequestConfig,
  path: string,
  { signal, onProgress }: TransferOptions,
): Promise<AxiosResponse> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: String(config.url),
      toFile: path,
      headers: config.headers.toJSON(true),
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only when there is a `begin` callback.
      begin: () => onProgress(0),
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(contentLength > 0 ? bytesWritten / contentLength : 0),
      // When iOS could resume an interrupted or stopped download, `promise` never settles.
      resumable: () => rejectRequest(),
    });

    function rejectRequest(response?: AxiosResponse): void {
      const message = `The download of ${config.url} failed`;
      reject(new AxiosError(message, undefined, config, null, response));
    }

    signal.addEventListener('abort', () => stopDownload(jobId));
    promise.then(
      ({ statusCode: status }) => {
        const response = {
          status,
          statusText: '',
          headers: {},
          data: null,
          config,
        };
        return status === 200 ? resolve(response) : rejectRequest(response);
      },
      () => rejectRequest(),
    );
  });
}
