import { calculateMean } from '../math/statistics';
import { interpolateSample } from '../signal/samples';
import { ONSET_DELAY_S, ONSET_FRAME_RATE_HZ } from './onsetStrength';

/** A local tempo is measured over one bar. */
const SPAN_BEAT_COUNT = 4;
const STEADY_TOLERANCE = 0.04;

/** Returns the fraction of local tempos that are within STEADY_TOLERANCE of `bpm`. */
export function measureSteadiness(beatTimesS: number[], bpm: number): number {
  const localBpms = beatTimesS
    .slice(SPAN_BEAT_COUNT)
    .map(
      (timeS, index) => (60 * SPAN_BEAT_COUNT) / (timeS - beatTimesS[index]),
    );
  const steadyBpms = localBpms.filter(
    localBpm => Math.abs(localBpm / bpm - 1) <= STEADY_TOLERANCE,
  );
  return steadyBpms.length / Math.max(1, localBpms.length);
}

/** Compares the `onsets` at half and at two thirds of each beat. */
export function detectSubdivision(
  onsets: Float32Array,
  beatTimesS: number[],
): 2 | 3 {
  const [duple, triple] = [1 / 2, 2 / 3].map(phase =>
    calculateMean(
      beatTimesS.slice(1).map((endS, index) => {
        const timeS = endS - (1 - phase) * (endS - beatTimesS[index]);
        return interpolateSample(
          onsets,
          (timeS - ONSET_DELAY_S) * ONSET_FRAME_RATE_HZ,
        );
      }),
    ),
  );
  return triple > duple ? 3 : 2;
}
