export const TIME_SLICE_MS = 10;

/** Divides a long computation into time slices, between which the event loop serves other requests. */
export class TimeSlicer {
  private sliceStartMs = Date.now();

  async yieldIfExpired(): Promise<void> {
    if (Date.now() - this.sliceStartMs >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      this.sliceStartMs = Date.now();
    }
  }
}
