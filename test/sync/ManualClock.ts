import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Clock } from '../../stores/sync/Clock';

/** A device clock that is `offsetMs` away from the real time. Its timers fire only in `advanceTimers`. */
export class ManualClock implements Clock {
  private readonly timers = new Set<{
    callback(): void;
    remainingMs: number;
  }>();

  constructor(public offsetMs = 0) {}

  getTimestamp() {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { callback, remainingMs: delayMs };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  async advanceTimers(durationMs: number) {
    for (const timer of [...this.timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0 && this.timers.delete(timer)) {
        timer.callback();
      }
    }
    await flushPromises();
  }
}
