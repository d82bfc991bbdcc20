import { smoothSymmetrically } from '../math/smoothSymmetrically';
import { calculateMean, calculateSum } from '../math/statistics';
import { FRAME_RATE_HZ } from './spectrogram';
import { sampleBeatPhase } from './trackBeats';

/** The time of an onset whose strength peaks at frame 0, as measured on synthesised notes. */
export const ONSET_DELAY_S = 0.008;
const SMOOTHING_RADIUS_BEATS = 2;
/** The lead in onset strength that a triplet needs, so that an undivided beat counts as duple. */
const MIN_TRIPLET_LEAD = 0.1;

/** Averages each beat with its neighbours, which removes the jitter of whole frames. */
export function calculateBeatTimes(beatFrames: number[]): number[] {
  return smoothSymmetrically(beatFrames, SMOOTHING_RADIUS_BEATS).map(
    frame => frame / FRAME_RATE_HZ + ONSET_DELAY_S,
  );
}

/** Returns the circular mean of the beats' offsets from a constant grid at `bpm`. */
export function fitFirstBeat(beatTimesS: number[], bpm: number): number {
  const periodS = 60 / bpm;
  const angles = beatTimesS.map(timeS => (2 * Math.PI * timeS) / periodS);
  const meanAngle = Math.atan2(
    calculateSum(angles.map(Math.sin)),
    calculateSum(angles.map(Math.cos)),
  );
  return ((meanAngle / (2 * Math.PI) + 1) % 1) * periodS;
}

/** Compares the `onsets` at half and at two thirds of each beat. */
export function detectBeatDivision(
  onsets: Float32Array,
  beatFrames: number[],
): 2 | 3 {
  const dupleStrength = calculateMean(
    sampleBeatPhase(onsets, beatFrames, 1 / 2),
  );
  const tripletStrength = calculateMean(
    sampleBeatPhase(onsets, beatFrames, 2 / 3),
  );
  return tripletStrength - dupleStrength >= MIN_TRIPLET_LEAD ? 3 : 2;
}
