import { calculateMedian } from '../math/statistics';
import type { StepEstimate } from './StepReading';
import { isInStep } from './stepTempo';

/** The music takes this fraction of the runner's distance from the anchor. Below 1, their feedback decays. */
const FOLLOW_GAIN = 0.9;
const DEAD_BAND_SPM = 0.5;
/** The time constant of the mean lead. */
const LEAD_READING_COUNT = 180;
const ANCHOR_READING_COUNT = 30;
/** The mean lead that moves the anchor. A runner who follows the music can stay 1 spm ahead of it. */
const LEAD_THRESHOLD_SPM = 1.3;
/** Added for each spm that the anchor is past the target in that direction, so that a larger lead also stops moving it. */
const LEAD_THRESHOLD_SLOPE = 0.15;
/** Fewer readings can be a dash across a road. */
const MIN_RUN_READING_COUNT = 3;
/** The last readings of a run describe the slowing to a walk, so their changes are reverted. */
const SLOWDOWN_READING_COUNT = 4;

/**
 * Derives the cadence that the music should have from one estimate a second.
 *
 * The music tracks the runner around an anchor, which is the runner's established cadence. The
 * runner's mean lead over the music is subtracted, which slowly returns the music to the anchor. A
 * runner who follows the music returns with it. For one who does not, the lead grows until it moves
 * the anchor.
 */
export class TempoFollower {
  private musicSpm: number;
  /** Null while the runner has stayed in step with the target. */
  private anchorSpm: number | null = null;
  /** The exponential moving average of the runner's cadence minus the music's. */
  private meanLeadSpm = 0;
  /** The latest consecutive readings of a run, each with the music's cadence before it. */
  private readings: { runnerSpm: number; musicSpm: number }[] = [];

  constructor(private readonly targetSpm: number) {
    this.musicSpm = targetSpm;
  }

  /** Returns the cadence to follow. A walk or a stop holds it. */
  addEstimate(estimate: StepEstimate): number {
    if (estimate.gait !== 'run') {
      const reading = this.readings.slice(-SLOWDOWN_READING_COUNT).at(0);
      this.musicSpm = reading?.musicSpm ?? this.musicSpm;
      this.readings = [];
      return this.musicSpm;
    }
    this.readings = [
      ...this.readings,
      { runnerSpm: estimate.cadenceSpm, musicSpm: this.musicSpm },
    ].slice(-ANCHOR_READING_COUNT);
    if (this.readings.length >= MIN_RUN_READING_COUNT) {
      this.updateAnchor(estimate.cadenceSpm);
      this.updateMusic(estimate.cadenceSpm);
    }
    return this.musicSpm;
  }

  private updateAnchor(runnerSpm: number): void {
    const leadSpm = runnerSpm - this.musicSpm;
    this.meanLeadSpm += (leadSpm - this.meanLeadSpm) / LEAD_READING_COUNT;
    if (this.isRunnerLeading(runnerSpm)) {
      this.anchorSpm = calculateMedian(
        this.readings.map(reading => reading.runnerSpm),
      );
      this.meanLeadSpm = 0;
    }
  }

  private isRunnerLeading(runnerSpm: number): boolean {
    if (this.anchorSpm === null) {
      return !isInStep(runnerSpm, this.targetSpm);
    }
    const offsetSpm =
      Math.sign(this.meanLeadSpm) * (this.anchorSpm - this.targetSpm);
    const thresholdSpm =
      LEAD_THRESHOLD_SPM + LEAD_THRESHOLD_SLOPE * Math.max(offsetSpm, 0);
    return Math.abs(this.meanLeadSpm) > thresholdSpm;
  }

  private updateMusic(runnerSpm: number): void {
    if (this.anchorSpm === null) {
      return;
    }
    const musicSpm =
      this.anchorSpm +
      FOLLOW_GAIN * (runnerSpm - this.meanLeadSpm - this.anchorSpm);
    if (Math.abs(musicSpm - this.musicSpm) > DEAD_BAND_SPM) {
      this.musicSpm = musicSpm;
    }
  }
}
