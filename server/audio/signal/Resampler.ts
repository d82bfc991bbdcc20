import { HalfBandDecimator } from './HalfBandDecimator';
import { PolyphaseResampler } from './PolyphaseResampler';

/**
 * A streaming resampler whose output has no delay. It halves the rate while the result is a multiple
 * of the output rate, as from 44.1 kHz to the analysis rate, because halving is the cheaper filter.
 */
export class Resampler {
  private readonly stages: (HalfBandDecimator | PolyphaseResampler)[] = [];

  constructor(inputRateHz: number, outputRateHz: number) {
    let rateHz = inputRateHz;
    while (rateHz > outputRateHz && (rateHz / 2) % outputRateHz === 0) {
      this.stages.push(new HalfBandDecimator());
      rateHz /= 2;
    }
    if (rateHz !== outputRateHz) {
      this.stages.push(new PolyphaseResampler(rateHz, outputRateHz));
    }
  }

  /** Returns a new array, which the caller may keep. */
  resampleChunk(chunk: Float32Array): Float32Array {
    return this.stages
      .reduce((samples, stage) => stage.resampleChunk(samples), chunk)
      .slice();
  }
}
