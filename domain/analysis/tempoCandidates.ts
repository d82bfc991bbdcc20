import { calculateSum } from '../math/statistics';
import { sampleAutocorrelation } from './autocorrelation';
import { measureFeatures, type CandidateFeatures } from './candidateFeatures';
import type { RhythmSignals } from './RhythmSignals';
import { MIN_BEAT_COUNT } from './steadyTempo';
import { trackBeats } from './trackBeats';

const MIN_BPM = 50;
const MAX_BPM = 240;
/** Steps of 0.35 %. */
const STEPS_PER_OCTAVE = 200;
/** 10 %: the beat tracker finds the same beats from closer tempos. */
const PEAK_RADIUS_STEPS = 28;
const CANDIDATE_COUNT = 5;
/** One bar of both three and four beats. */
const COMB_BEAT_LAGS = [1, 2, 3, 4];

const GRID_BPMS = Array.from(
  { length: Math.ceil(Math.log2(MAX_BPM / MIN_BPM) * STEPS_PER_OCTAVE) },
  (_, step) => MIN_BPM * 2 ** (step / STEPS_PER_OCTAVE),
);

export interface TempoCandidate {
  /** Accurate to about one step of the grid. */
  bpm: number;
  beatFrames: number[];
  features: CandidateFeatures;
}

/** Tracks and describes the beats at each of the most periodic tempos. */
export function findTempoCandidates(signals: RhythmSignals): TempoCandidate[] {
  return findPeakBpms(signals.autocorrelation)
    .map(bpm => ({ bpm, beatFrames: trackBeats(signals.onsets, bpm) }))
    .filter(({ beatFrames }) => beatFrames.length >= MIN_BEAT_COUNT)
    .map(({ bpm, beatFrames }) => ({
      bpm,
      beatFrames,
      features: measureFeatures(signals, bpm, beatFrames),
    }));
}

function findPeakBpms(autocorrelation: Float32Array): number[] {
  const grid = GRID_BPMS.map(bpm => ({
    bpm,
    score: calculateSum(
      sampleAutocorrelation(autocorrelation, bpm, COMB_BEAT_LAGS),
    ),
  }));
  return grid
    .filter(({ score }, step) =>
      grid
        .slice(
          Math.max(0, step - PEAK_RADIUS_STEPS),
          step + PEAK_RADIUS_STEPS + 1,
        )
        .every(neighbour => neighbour.score <= score),
    )
    .sort((first, second) => second.score - first.score)
    .slice(0, CANDIDATE_COUNT)
    .map(({ bpm }) => bpm);
}
