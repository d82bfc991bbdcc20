import { ApiError } from '../model/errors';
import type { TransferOptions } from './api/postAudioFile';
import type { EncodedAudio } from './EncodedAudio';

/**
 * The directory of downloaded songs. A file appears in it complete or not at all, and a write
 * rejects with `createNoSpaceError()` when the storage is full.
 */
export interface DownloadFiles {
  /** Returns the size in bytes of each file, by name. */
  listFiles(): Promise<Map<string, number>>;
  /** Requests `url` as the current user. Also rejects as HttpTransport does. */
  downloadFile(
    url: string,
    name: string,
    options: TransferOptions,
  ): Promise<void>;
  writeText(name: string, text: string): Promise<void>;
  /** Rejects when the file is missing. */
  readText(name: string): Promise<string>;
  /** When the file is missing, either this or the decoder rejects. */
  readAudio(name: string): Promise<EncodedAudio>;
  deleteFile(name: string): Promise<void>;
}

export function createNoSpaceError(): ApiError {
  return new ApiError('quota_exceeded', 'Not enough space');
}
