import type { StepEstimate } from './StepReading';

/**
 * The music takes this fraction of the runner's distance from the target. A runner's variation
 * crosses any dead band at times, so only a gain below 1 bounds the feedback between the two.
 */
const FOLLOW_GAIN = 0.95;
const DEAD_BAND_SPM = 1.5;
/**
 * A runner who stays slightly ahead of the beat would keep pushing the music faster, so a
 * change in the direction of the last two needs this larger difference.
 */
const TREND_DEAD_BAND_SPM = 3;
const TREND_CHANGE_COUNT = 2;
/** Fewer readings can be a dash across a road. */
const MIN_RUN_READING_COUNT = 3;
/** The last readings of a run describe the slowing to a walk, so their changes are reverted. */
const SLOWDOWN_READING_COUNT = 4;

/** Derives the cadence that the music should have from one estimate a second. */
export class TempoFollower {
  /** The cadence before each of the latest consecutive readings of a run. */
  private previousCadencesSpm: number[] = [];
  /** The number of consecutive increases, or the negated number of consecutive decreases. */
  private trend = 0;
  private cadenceSpm: number;

  constructor(private readonly targetSpm: number) {
    this.cadenceSpm = targetSpm;
  }

  /** Returns the cadence to follow. A walk or a stop holds it. */
  addEstimate(estimate: StepEstimate): number {
    if (estimate.gait !== 'run') {
      this.cadenceSpm = this.previousCadencesSpm[0] ?? this.cadenceSpm;
      this.previousCadencesSpm = [];
      this.trend = 0;
      return this.cadenceSpm;
    }
    this.previousCadencesSpm = [
      ...this.previousCadencesSpm,
      this.cadenceSpm,
    ].slice(-SLOWDOWN_READING_COUNT);
    if (this.previousCadencesSpm.length >= MIN_RUN_READING_COUNT) {
      this.followCadence(
        this.targetSpm + FOLLOW_GAIN * (estimate.cadenceSpm - this.targetSpm),
      );
    }
    return this.cadenceSpm;
  }

  /** The dead band applies only to a change away from the target. */
  private followCadence(cadenceSpm: number): void {
    const differenceSpm = cadenceSpm - this.cadenceSpm;
    const direction = Math.sign(differenceSpm);
    const changeCount = Math.max(0, direction * this.trend);
    const deadBandSpm =
      changeCount >= TREND_CHANGE_COUNT ? TREND_DEAD_BAND_SPM : DEAD_BAND_SPM;
    const isTowardsTarget = direction * (this.targetSpm - this.cadenceSpm) > 0;
    if (isTowardsTarget || Math.abs(differenceSpm) > deadBandSpm) {
      this.cadenceSpm = cadenceSpm;
      this.trend = direction * (changeCount + 1);
    }
  }
}
