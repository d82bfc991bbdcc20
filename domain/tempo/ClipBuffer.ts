import { CLIP_DURATION_S } from '../../model/bpm';
import { scaleToUnitRange } from '../math/scaleToUnitRange';
import { calculateMeanPower } from '../signal/samples';

/** The number of levels in a full clip. */
export const CLIP_LEVEL_COUNT = 80;

/** The range of the level meter, in decibels relative to full scale. */
const MIN_LEVEL_DB = -60;
const MAX_LEVEL_DB = -10;

/** Collects CLIP_DURATION_S of samples, and measures the level of each equal window. */
export class ClipBuffer {
  readonly samples: Float32Array;
  /** One value from 0 to 1 for each complete window. The array is replaced when it grows. */
  levels: readonly number[] = [];
  private readonly windowLength: number;
  private sampleCount = 0;

  constructor(sampleRateHz: number) {
    this.samples = new Float32Array(CLIP_DURATION_S * sampleRateHz);
    this.windowLength = Math.floor(this.samples.length / CLIP_LEVEL_COUNT);
  }

  get isFull(): boolean {
    return this.sampleCount === this.samples.length;
  }

  /** Ignores the samples past the end of the clip. */
  appendSamples(samples: Float32Array): void {
    const truncatedSamples = samples.subarray(
      0,
      this.samples.length - this.sampleCount,
    );
    this.samples.set(truncatedSamples, this.sampleCount);
    this.sampleCount += truncatedSamples.length;

    const windowCount = Math.floor(this.sampleCount / this.windowLength);
    while (this.levels.length < windowCount) {
      const offset = this.levels.length * this.windowLength;
      const level = calculateLevel(
        this.samples.subarray(offset, offset + this.windowLength),
      );
      this.levels = [...this.levels, level];
    }
  }
}

function calculateLevel(samples: Float32Array): number {
  const levelDb = 10 * Math.log10(calculateMeanPower(samples));
  return scaleToUnitRange(levelDb, MIN_LEVEL_DB, MAX_LEVEL_DB);
}
