/** Beat tracking after Ellis, "Beat tracking by dynamic programming" (2007). */
import { calculateMeanPower } from '../signal/samples';
import { convertToPeriodFrames } from './beatPeriod';
import { ONSET_DELAY_S, ONSET_FRAME_RATE_HZ } from './onsetStrength';

/** The cost of an interval's squared log ratio to the period, in RMS onset strengths. */
const TIGHTNESS = 300;

/** Returns the beat times that best combine strong `onsets` with intervals near the period of `bpm`. */
export function trackBeats(onsets: Float32Array, bpm: number): number[] {
  const periodFrames = convertToPeriodFrames(bpm);
  const costScale = TIGHTNESS * Math.sqrt(calculateMeanPower(onsets));
  const minInterval = Math.floor(0.75 * periodFrames);
  const costs = new Float32Array(Math.ceil(1.33 * periodFrames)).map(
    (_, interval) => costScale * Math.log(interval / periodFrames) ** 2,
  );
  const scores = new Float32Array(onsets.length);
  const previousFrames = new Int32Array(onsets.length).fill(-1);
  for (let frame = 0; frame < onsets.length; frame++) {
    let bestScore = frame < periodFrames ? 0 : -Infinity;
    const maxInterval = Math.min(frame, costs.length - 1);
    for (let interval = minInterval; interval <= maxInterval; interval++) {
      const score = scores[frame - interval] - costs[interval];
      if (score > bestScore) {
        bestScore = score;
        previousFrames[frame] = frame - interval;
      }
    }
    scores[frame] = bestScore + onsets[frame];
  }

  const lastScore = Math.max(...scores.subarray(-Math.ceil(periodFrames)));
  const beatTimesS: number[] = [];
  for (
    let frame = scores.lastIndexOf(lastScore);
    frame >= 0;
    frame = previousFrames[frame]
  ) {
    beatTimesS.push(frame / ONSET_FRAME_RATE_HZ + ONSET_DELAY_S);
  }
  return beatTimesS.reverse();
}
