/** Beat tracking after Ellis, "Beat tracking by dynamic programming" (2007). */
import { convertToPeriodFrames } from './spectrogram';

/** The onset strength from which a note counts as audible. */
export const MIN_AUDIBLE_STRENGTH = 0.5;

/** The cost of an interval's squared log ratio to the period: 0.3 for a deviation of 3 %. */
const TIGHTNESS = 300;
/** Bounds the ratio between an interval and the period. */
const MAX_INTERVAL_RATIO = 1.2;
const NO_FRAME = -1;

interface BeatPaths {
  /** The score of the best sequence of beats that ends at each frame. */
  scores: Float64Array;
  /** The preceding beat in that sequence, or NO_FRAME. */
  previousFrames: Int32Array;
}

/**
 * Returns the frames that best combine strong `onsets` with intervals near the period of `bpm`, from
 * the first audible beat to the last. `onsets` has an RMS of 1.
 */
export function trackBeats(onsets: Float32Array, bpm: number): number[] {
  const periodFrames = convertToPeriodFrames(bpm);
  const beatFrames = traceBestPath(
    scorePaths(onsets, periodFrames),
    periodFrames,
  );
  const audibleFlags = beatFrames.map(
    frame => onsets[frame] >= MIN_AUDIBLE_STRENGTH,
  );
  return beatFrames.slice(
    audibleFlags.indexOf(true),
    audibleFlags.lastIndexOf(true) + 1,
  );
}

/** Returns `onsets` at the fraction `phase` of each interval between `beatFrames`. */
export function sampleBeatPhase(
  onsets: Float32Array,
  beatFrames: number[],
  phase: number,
): number[] {
  return beatFrames.slice(1).map((endFrame, index) => {
    const startFrame = beatFrames[index];
    return onsets[Math.round(startFrame + phase * (endFrame - startFrame))];
  });
}

function scorePaths(onsets: Float32Array, periodFrames: number): BeatPaths {
  const minInterval = Math.floor(periodFrames / MAX_INTERVAL_RATIO);
  const maxInterval = Math.ceil(periodFrames * MAX_INTERVAL_RATIO);
  const costs = new Float64Array(maxInterval + 1).map(
    (_, interval) => TIGHTNESS * Math.log(interval / periodFrames) ** 2,
  );
  const scores = new Float64Array(onsets.length);
  const previousFrames = new Int32Array(onsets.length).fill(NO_FRAME);
  for (let frame = 0; frame < onsets.length; frame++) {
    // A sequence starts within the first interval.
    let bestScore = frame < maxInterval ? 0 : -Infinity;
    const lastInterval = Math.min(frame, maxInterval);
    for (let interval = minInterval; interval <= lastInterval; interval++) {
      const score = scores[frame - interval] - costs[interval];
      if (score > bestScore) {
        bestScore = score;
        previousFrames[frame] = frame - interval;
      }
    }
    scores[frame] = bestScore + onsets[frame];
  }
  return { scores, previousFrames };
}

/** Returns the best sequence that ends within the last period. */
function traceBestPath(
  { scores, previousFrames }: BeatPaths,
  periodFrames: number,
): number[] {
  const bestScore = Math.max(...scores.subarray(-Math.ceil(periodFrames)));
  const beatFrames: number[] = [];
  let frame = scores.lastIndexOf(bestScore);
  while (frame !== NO_FRAME) {
    beatFrames.push(frame);
    frame = previousFrames[frame];
  }
  return beatFrames.reverse();
}
