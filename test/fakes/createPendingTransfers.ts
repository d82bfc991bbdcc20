import { createCancellationError } from '../../model/errors';
import type {
  UploadableFile,
  TransferOptions,
} from '../../services/api/postAudioFile';

interface PendingRequest extends TransferOptions {
  file: UploadableFile;
  bpm?: number;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** A multipart API call whose `requests` stay pending until the test settles or aborts them. */
export function createPendingTransfers() {
  const requests: PendingRequest[] = [];
  const sendFile = (file: UploadableFile, options: TransferOptions) =>
    new Promise((resolve, reject) => {
      requests.push({ ...options, file, resolve, reject });
      options.signal.addEventListener('abort', () =>
        reject(createCancellationError()),
      );
    });
  return { requests, sendFile };
}
