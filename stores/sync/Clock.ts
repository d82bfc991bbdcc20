export type CancelTimer = () => void;

/** The device's time. Sync does not assume that it agrees with the server's. */
export interface Clock {
  /** Returns the current time in ISO 8601 format. */
  getTimestamp(): string;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const SYSTEM_CLOCK: Clock = {
  getTimestamp: () => new Date().toISOString(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
