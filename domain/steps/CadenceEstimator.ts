import { createJavaScriptFft } from '../signal/createJavaScriptFft';
import type { AccelerationSample } from './AccelerationSample';
import { estimateSteps, SIGNAL_RATE_HZ } from './estimateSteps';
import { READING_INTERVAL_S, type StepReading } from './StepReading';

export const WINDOW_DURATION_S = 6;
const MIN_WINDOW_DURATION_S = 4;
/** A larger step in time, in either direction, is a suspended sensor or an adjusted clock. */
const MAX_SAMPLE_GAP_S = 0.5;

/** Turns a stream of samples, at any rate from 20 Hz and with any jitter, into one reading a second. */
export class CadenceEstimator {
  private readonly fft = createJavaScriptFft();
  /** The mean magnitude in each complete bin of 1 / SIGNAL_RATE_HZ seconds. */
  private bins: number[] = [];
  /** The integral of the magnitude over the incomplete bin. */
  private binIntegral = 0;
  private binEndTimeS = 0;
  private timeS = -Infinity;

  /** Returns the readings that `samples` complete. */
  addSamples(samples: readonly AccelerationSample[]): StepReading[] {
    const readings: StepReading[] = [];
    for (const { timeS, accelerationMPerS2 } of samples) {
      if (Math.abs(timeS - this.timeS) > MAX_SAMPLE_GAP_S) {
        this.resetWindow(timeS);
      }
      while (timeS >= this.binEndTimeS) {
        this.integrateMagnitude(accelerationMPerS2, this.binEndTimeS);
        this.closeBin();
        if (this.isReadingDue()) {
          readings.push(this.createReading());
        }
      }
      this.integrateMagnitude(accelerationMPerS2, timeS);
    }
    return readings;
  }

  private resetWindow(timeS: number): void {
    this.bins = [];
    this.binIntegral = 0;
    this.binEndTimeS = timeS + 1 / SIGNAL_RATE_HZ;
    this.timeS = timeS;
  }

  /** Ignores a sample that is out of order. */
  private integrateMagnitude(magnitude: number, endTimeS: number): void {
    if (endTimeS > this.timeS) {
      this.binIntegral += magnitude * (endTimeS - this.timeS);
      this.timeS = endTimeS;
    }
  }

  private closeBin(): void {
    this.bins.push(this.binIntegral * SIGNAL_RATE_HZ);
    this.binIntegral = 0;
    this.binEndTimeS += 1 / SIGNAL_RATE_HZ;
  }

  private isReadingDue(): boolean {
    const durationS = this.bins.length / SIGNAL_RATE_HZ;
    return (
      durationS >= MIN_WINDOW_DURATION_S && durationS % READING_INTERVAL_S === 0
    );
  }

  private createReading(): StepReading {
    this.bins = this.bins.slice(-WINDOW_DURATION_S * SIGNAL_RATE_HZ);
    return {
      timeS: this.timeS,
      ...estimateSteps(new Float32Array(this.bins), this.fft),
    };
  }
}
