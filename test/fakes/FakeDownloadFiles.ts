import {
  ApiError,
  createNetworkError,
  throwIfAborted,
} from '../../model/errors';
import type { TransferOptions } from '../../services/api/postAudioFile';
import {
  createNoSpaceError,
  type DownloadFiles,
} from '../../services/DownloadFiles';
import type { NetworkMonitor } from '../../services/NetworkMonitor';

const AUDIO_FILE_BYTES = 4 * 1024 * 1024;

/** A directory in memory. An audio file takes 4 MB, and its content is its URL. */
export class FakeDownloadFiles implements DownloadFiles {
  readonly files = new Map<string, { content: string; sizeBytes: number }>();
  readonly requestedUrls: string[] = [];
  readonly failingUrls = new Set<string>();
  /** A download of one of these reaches 50 %, and then waits for its signal to abort. */
  readonly stalledUrls = new Set<string>();
  maxFileCount = Infinity;

  constructor(private readonly networkMonitor: NetworkMonitor) {}

  async listFiles() {
    return new Map(
      [...this.files].map(([name, { sizeBytes }]) => [name, sizeBytes]),
    );
  }

  async downloadFile(url: string, name: string, options: TransferOptions) {
    this.requestedUrls.push(url);
    if (!this.networkMonitor.isOnline()) {
      throw createNetworkError();
    }
    if (this.failingUrls.has(url)) {
      throw new ApiError('not_found', 'Not available');
    }
    if (this.stalledUrls.has(url)) {
      options.onProgress(0.5);
      await new Promise(resolve =>
        options.signal.addEventListener('abort', resolve),
      );
    }
    throwIfAborted(options.signal);
    this.writeFile(name, url, AUDIO_FILE_BYTES);
  }

  async writeText(name: string, text: string) {
    this.writeFile(name, text, text.length);
  }

  async readText(name: string) {
    const file = this.files.get(name);
    if (!file) {
      throw new Error(`No download has the name ${name}`);
    }
    return file.content;
  }

  readAudio(name: string) {
    return this.readText(name);
  }

  async deleteFile(name: string) {
    this.files.delete(name);
  }

  private writeFile(name: string, content: string, sizeBytes: number) {
    if (this.files.size >= this.maxFileCount) {
      throw createNoSpaceError();
    }
    this.files.set(name, { content, sizeBytes });
  }
}
