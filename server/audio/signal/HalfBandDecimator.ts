import { SampleQueue } from './SampleQueue';

/** The maximally flat half-band filter of seven taps. The taps two samples from the centre are 0. */
const CENTRE_WEIGHT = 1 / 2;
const INNER_WEIGHT = 9 / 32;
const OUTER_WEIGHT = -1 / 32;
const RADIUS = 3;

/** Halves the sample rate of a stream. Its output has no delay. */
export class HalfBandDecimator {
  private readonly queue = new SampleQueue(RADIUS);
  private outputStorage = new Float32Array();

  /** Returns a view that is valid until the next call. */
  resampleChunk(chunk: Float32Array): Float32Array {
    const input = this.queue.appendSamples(chunk);
    const outputCount = Math.max(0, Math.ceil(input.length / 2) - RADIUS);
    if (outputCount > this.outputStorage.length) {
      this.outputStorage = new Float32Array(outputCount);
    }
    const output = this.outputStorage.subarray(0, outputCount);
    decimateSamples(input, output);
    this.queue.discardSamples(2 * output.length);
    return output;
  }
}

/** Consecutive outputs share three of their five input samples, which are therefore read once. */
function decimateSamples(input: Float32Array, output: Float32Array): void {
  let outerLeft = input[0];
  let innerLeft = input[2];
  let innerRight = input[4];
  for (let index = 0; index < output.length; index++) {
    const centreIndex = 2 * index + RADIUS;
    const outerRight = input[centreIndex + RADIUS];
    output[index] =
      CENTRE_WEIGHT * input[centreIndex] +
      INNER_WEIGHT * (innerLeft + innerRight) +
      OUTER_WEIGHT * (outerLeft + outerRight);
    outerLeft = innerLeft;
    innerLeft = innerRight;
    innerRight = outerRight;
  }
}
