import type { MotionSample } from '../../domain/golf/motion/MotionSample';
import {
  WATCH_PROTOCOL_VERSION,
  type WatchMessage,
} from '../../domain/golf/watch/watchMessages';

/** Encodes `samples` as the companion apps do. */
export function createWatchBatch(
  captureId: string,
  sequence: number,
  samples: readonly MotionSample[],
): WatchMessage {
  const rows = samples.map(({ timeS, rotationRadPerS, accelerationMPerS2 }) =>
    [timeS, ...rotationRadPerS, accelerationMPerS2]
      .map(value => Math.round(value * 1000))
      .join(','),
  );
  return {
    version: WATCH_PROTOCOL_VERSION,
    type: 'motion',
    captureId,
    sequence,
    samples: rows.join(';'),
  };
}
