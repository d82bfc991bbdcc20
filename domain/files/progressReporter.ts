import { TimeSlicer } from '../TimeSlicer';
import { FileReadError } from './FileReadError';

/** A timer can cost a frame in React Native, so the import does not yield after every chunk. */
const TIME_SLICE_MS = 25;

export interface ImportOptions {
  signal?: Pick<AbortSignal, 'aborted'>;
  /** Receives a non-decreasing fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reports `fraction`, yields to the event loop when due, and rejects after cancellation. */
export type ProgressReporter = (fraction: number) => Promise<void>;

export function createProgressReporter({
  signal,
  onProgress,
}: ImportOptions): ProgressReporter {
  const timeSlicer = new TimeSlicer(TIME_SLICE_MS);
  return async fraction => {
    onProgress?.(fraction);
    await timeSlicer.yieldIfExpired();
    if (signal?.aborted) {
      throw new FileReadError('cancelled');
    }
  };
}

/** Returns a reporter for a subtask that spans `start` to `end` of its parent's progress. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return fraction =>
    reportProgress(Math.min(end, start + (end - start) * fraction));
}
