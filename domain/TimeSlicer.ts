import { waitForTimeout } from './waitForTimeout';

/** Divides a long computation into time slices, between which the event loop runs other tasks. */
export class TimeSlicer {
  private sliceStartMs = Date.now();

  constructor(private readonly sliceDurationMs: number) {}

  async yieldIfExpired(): Promise<void> {
    if (Date.now() - this.sliceStartMs >= this.sliceDurationMs) {
      await waitForTimeout(0);
      this.sliceStartMs = Date.now();
    }
  }
}
