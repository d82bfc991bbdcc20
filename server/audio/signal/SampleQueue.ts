/** Holds the input that a streaming filter still needs. It reuses its memory, because allocation costs more than copying. */
export class SampleQueue {
  private storage: Float32Array;
  private length: number;

  /** The queue starts with `paddingCount` zeros. */
  constructor(paddingCount: number) {
    this.storage = new Float32Array(paddingCount);
    this.length = paddingCount;
  }

  /** Returns all queued samples, as a view that is valid until the queue changes. */
  appendSamples(chunk: Float32Array): Float32Array {
    const length = this.length + chunk.length;
    if (length > this.storage.length) {
      const storage = new Float32Array(2 * length);
      storage.set(this.storage);
      this.storage = storage;
    }
    this.storage.set(chunk, this.length);
    this.length = length;
    return this.storage.subarray(0, length);
  }

  /** Removes the oldest `count` samples. */
  discardSamples(count: number): void {
    this.storage.copyWithin(0, count, this.length);
    this.length -= count;
  }
}
