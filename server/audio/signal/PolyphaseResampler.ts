import { calculateSum } from '../../../domain/math/statistics';
import { SampleQueue } from './SampleQueue';

/** The filter's half-width in periods of the lower rate. Analysis tolerates its wide transition band. */
const ZERO_CROSSING_COUNT = 2;
/** The number of filters per input sample: the resolution of an output sample's position. */
const PHASE_COUNT = 64;

/** Converts a stream between any two rates with a Lanczos kernel. Its output has no delay. */
export class PolyphaseResampler {
  /** Input samples per output sample. */
  private readonly step: number;
  private readonly tapCount: number;
  private readonly filters: number[][];
  private readonly queue: SampleQueue;
  /** The fractional index in `queue` of the next output sample's first tap. */
  private position = 0;

  constructor(inputRateHz: number, outputRateHz: number) {
    this.step = inputRateHz / outputRateHz;
    const kernelScale = Math.max(1, this.step);
    const radius = 2 * Math.ceil((ZERO_CROSSING_COUNT * kernelScale) / 2);
    this.tapCount = 2 * radius;
    this.filters = Array.from({ length: PHASE_COUNT }, (_, phase) =>
      createFilter(
        this.tapCount,
        radius - 1 + phase / PHASE_COUNT,
        kernelScale,
      ),
    );
    this.queue = new SampleQueue(radius - 1);
  }

  resampleChunk(chunk: Float32Array): Float32Array {
    const { step, filters, position } = this;
    const input = this.queue.appendSamples(chunk);
    const outputCount = Math.ceil(
      (input.length - this.tapCount - position) / step,
    );
    const output = new Float32Array(Math.max(0, outputCount));
    for (let index = 0; index < output.length; index++) {
      const start = position + index * step;
      const offset = Math.floor(start);
      const filter = filters[Math.floor((start - offset) * PHASE_COUNT)];
      output[index] = applyFilter(input, offset, filter);
    }

    const nextPosition = position + output.length * step;
    this.queue.discardSamples(Math.floor(nextPosition));
    this.position = nextPosition % 1;
    return output;
  }
}

/** The length of `filter` is a multiple of 4. Unrolling halves the time of this loop. */
function applyFilter(
  input: Float32Array,
  offset: number,
  filter: number[],
): number {
  let sum = 0;
  for (let tap = 0; tap < filter.length; tap += 4) {
    const index = offset + tap;
    sum +=
      input[index] * filter[tap] +
      input[index + 1] * filter[tap + 1] +
      input[index + 2] * filter[tap + 2] +
      input[index + 3] * filter[tap + 3];
  }
  return sum;
}

/** Returns a low-pass filter with unit gain, centred on the fractional tap `centre`. */
function createFilter(
  tapCount: number,
  centre: number,
  kernelScale: number,
): number[] {
  const weights = Array.from({ length: tapCount }, (_, tap) => {
    const distance = Math.abs(tap - centre) / kernelScale;
    return distance < ZERO_CROSSING_COUNT
      ? calculateSinc(distance) * calculateSinc(distance / ZERO_CROSSING_COUNT)
      : 0;
  });
  const gain = calculateSum(weights);
  return weights.map(weight => weight / gain);
}

function calculateSinc(x: number): number {
  return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x);
}
