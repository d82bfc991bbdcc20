import { interpolateSample, sumRange } from '../signal/samples';
import { ONSET_FRAME_RATE_HZ } from './onsetStrength';

const MIN_BPM = 50;
const MAX_BPM = 220;
/** Steps of 0.14 %. */
const CANDIDATES_PER_OCTAVE = 500;

/** The geometric mean of the annotated tempos of the Harmonix Set's 912 popular songs. */
export const PRIOR_CENTRE_BPM = 110;

interface ScoringModel {
  /** The lags, in beats, at which the autocorrelation is averaged. */
  beatLags: number[];
  /** The standard deviation of the log-normal prior. */
  priorWidthOctaves: number;
}

/**
 * The lags include one and two bars of both three and four beats. The half beat rejects tempos in a
 * ratio of 2:3 or 3:4, which a narrow prior would favour.
 */
const PULSE_MODEL: ScoringModel = {
  beatLags: [0.5, 1, 2, 3, 4, 6, 8],
  priorWidthOctaves: 2,
};
/** Every octave of a tempo correlates well, so the prior has more weight in this choice. */
const OCTAVE_MODEL: ScoringModel = {
  beatLags: [1, 2, 4, 8],
  priorWidthOctaves: 0.5,
};
const ODD_BEAT_LAGS = [1, 3];

/** Syllables correlate over a beat or two, but not over two bars. */
const SALIENCE_BEAT_COUNT = 8;
/** A repeated sentence correlates at its own period, but not at the beats between. */
const MAX_TOP_TWO_FRACTION = 0.75;
/** 4 %: closer tempos, and their octaves, belong to the same pulse. */
const SAME_PULSE_OCTAVES = 0.06;

const CANDIDATE_BPMS = Array.from(
  { length: Math.ceil(Math.log2(MAX_BPM / MIN_BPM) * CANDIDATES_PER_OCTAVE) },
  (_, index) => MIN_BPM * 2 ** (index / CANDIDATES_PER_OCTAVE),
);

export function convertToPeriodFrames(bpm: number): number {
  return (60 * ONSET_FRAME_RATE_HZ) / bpm;
}

export interface Pulse {
  /** May be half or double the tempo of the beat. */
  bpm: number;
  /** The fraction by which the best unrelated tempo scores lower. */
  margin: number;
}

export function findStrongestPulse(autocorrelation: Float32Array): Pulse {
  const best = selectBestCandidate(
    autocorrelation,
    CANDIDATE_BPMS,
    PULSE_MODEL,
  );
  const unrelatedBpms = CANDIDATE_BPMS.filter(bpm => {
    const octaves = Math.log2(bpm / best.bpm);
    return Math.abs(octaves - Math.round(octaves)) > SAME_PULSE_OCTAVES;
  });
  const second = selectBestCandidate(
    autocorrelation,
    unrelatedBpms,
    PULSE_MODEL,
  );
  return { bpm: best.bpm, margin: 1 - second.score / best.score };
}

/** Returns the most likely of the tempos `bpm` × `factors` that are in range. */
export function selectOctave(
  autocorrelation: Float32Array,
  bpm: number,
  factors: number[],
): number {
  const candidateBpms = factors
    .map(factor => factor * bpm)
    .filter(candidate => candidate >= MIN_BPM && candidate <= MAX_BPM);
  // The prior must not double a slow tempo that has no onsets between its beats.
  const audibleBpms = candidateBpms.filter(
    candidate =>
      averageCorrelation(autocorrelation, candidate, ODD_BEAT_LAGS) > 0,
  );
  return selectBestCandidate(
    autocorrelation,
    audibleBpms.length > 0 ? audibleBpms : candidateBpms,
    OCTAVE_MODEL,
  ).bpm;
}

/** Returns the mean autocorrelation on the beat grid of `bpm`: 0 for noise, and at most 1. */
export function measurePulseSalience(
  autocorrelation: Float32Array,
  bpm: number,
): number {
  const periodFrames = convertToPeriodFrames(bpm);
  const correlations = Float32Array.from(
    { length: SALIENCE_BEAT_COUNT },
    (_, index) =>
      interpolateSample(autocorrelation, (index + 1) * periodFrames),
  ).sort();
  const sum = sumRange(correlations, 0, SALIENCE_BEAT_COUNT);
  const topTwoSum = sumRange(
    correlations,
    SALIENCE_BEAT_COUNT - 2,
    SALIENCE_BEAT_COUNT,
  );
  return topTwoSum > MAX_TOP_TWO_FRACTION * sum ? 0 : sum / SALIENCE_BEAT_COUNT;
}

function selectBestCandidate(
  autocorrelation: Float32Array,
  candidateBpms: number[],
  { beatLags, priorWidthOctaves }: ScoringModel,
): { bpm: number; score: number } {
  let best = { bpm: candidateBpms[0], score: -Infinity };
  for (const bpm of candidateBpms) {
    const deviation = Math.log2(bpm / PRIOR_CENTRE_BPM) / priorWidthOctaves;
    const score =
      averageCorrelation(autocorrelation, bpm, beatLags) *
      Math.exp(-0.5 * deviation ** 2);
    if (score > best.score) {
      best = { bpm, score };
    }
  }
  return best;
}

function averageCorrelation(
  autocorrelation: Float32Array,
  bpm: number,
  beatLags: number[],
): number {
  const periodFrames = convertToPeriodFrames(bpm);
  let sum = 0;
  for (const beatLag of beatLags) {
    sum += interpolateSample(autocorrelation, beatLag * periodFrames);
  }
  return sum / beatLags.length;
}
