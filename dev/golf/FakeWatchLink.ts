import type { StopMessage } from '../../domain/golf/watch/watchMessages';
import type { WatchLink } from '../../services/createWatchMotionSource';
import type { Unsubscribe } from '../../services/ListenerSet';
import { createWatchBatch } from './createWatchBatch';
import type { FakeGolfer } from './FakeGolfer';
import { generateMotion } from './generateMotion';

const BATCH_DURATION_S = 0.5;

/** A companion app that starts a capture as soon as the phone listens. */
export class FakeWatchLink implements WatchLink {
  /** How often each batch arrives: 0 loses it, and 2 repeats it. */
  deliveryCount = 1;
  readonly receivedMessages: StopMessage[] = [];
  private captureCount = 0;

  constructor(private readonly golfer: FakeGolfer) {}

  subscribe(listener: (payload: unknown) => void): Unsubscribe {
    this.captureCount += 1;
    const captureId = `capture-${this.captureCount}`;
    let sequence = 0;
    return this.golfer.observeIntervals(BATCH_DURATION_S, interval => {
      const batch = createWatchBatch(
        captureId,
        sequence++,
        generateMotion(interval),
      );
      for (let delivery = 0; delivery < this.deliveryCount; delivery++) {
        listener(batch);
      }
    });
  }

  sendMessage(message: StopMessage): void {
    this.receivedMessages.push(message);
  }
}
