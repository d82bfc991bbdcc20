import { AUDIO_TOO_LARGE_MESSAGE, MAX_AUDIO_FILE_BYTES } from '../../model/bpm';
import { ApiError, hasErrorCode } from '../../model/errors';
import type {
  UploadableFile,
  TransferOptions,
} from '../../services/api/postAudioFile';

/** The state of one request that sends an audio file. */
export type Transfer<Result> =
  | { status: 'idle' }
  | { status: 'sending'; fraction: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown };

export const IDLE_TRANSFER = { status: 'idle' } as const;

interface TransferRequest<Result> {
  file: UploadableFile;
  signal: AbortSignal;
  sendFile(file: UploadableFile, options: TransferOptions): Promise<Result>;
  /** Not called after `signal` aborts. */
  onChange(transfer: Transfer<Result>): void;
}

/** Checks the size of `file` and sends it once. The outcome goes to `onChange`, so it never rejects. */
export async function runTransfer<Result>({
  file,
  signal,
  sendFile,
  onChange,
}: TransferRequest<Result>): Promise<void> {
  // axios throttles progress events, so the last one can follow the response.
  let isSettled = false;

  function reportTransfer(transfer: Transfer<Result>): void {
    if (!signal.aborted && !isSettled) {
      isSettled = transfer.status !== 'sending';
      onChange(transfer);
    }
  }

  function reportProgress(fraction: number): void {
    reportTransfer({ status: 'sending', fraction });
  }

  try {
    if (file.sizeBytes > MAX_AUDIO_FILE_BYTES) {
      throw new ApiError('payload_too_large', AUDIO_TOO_LARGE_MESSAGE);
    }
    reportProgress(0);
    const result = await sendFile(file, { signal, onProgress: reportProgress });
    reportTransfer({ status: 'done', result });
  } catch (error) {
    reportTransfer({ status: 'failed', error });
  }
}

/** Returns true if `error` is not caused by the file, so that sending it again can succeed. */
export function isRetryableError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_unavailable',
    'quota_exceeded',
    'rate_limited',
    'service_unavailable',
    'unauthorized',
  );
}
