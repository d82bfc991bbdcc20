import { findMaxBy } from '../math/extrema';
import { calculateChoiceProbabilities } from '../math/logLinearModel';
import { calculateSum } from '../math/statistics';
import { flattenFeatures, type CandidateFeatures } from './candidateFeatures';
import type { TempoCandidate } from './tempoCandidates';

/** The relative difference within which two tempos count as equal. */
const TEMPO_TOLERANCE = 0.04;
/** The probability of the other octave from which the user should hear both. */
const MIN_UNCERTAIN_PROBABILITY = 0.15;
/** When neither octave is a candidate, a slower tempo has its double as the alternate. */
const MAX_DOUBLED_BPM = 110;

export interface TempoSelection {
  candidate: TempoCandidate;
  probability: number;
  /** 2 or 0.5, whichever multiple of the tempo is more likely. */
  alternateFactor: number;
  isOctaveUncertain: boolean;
}

/**
 * Selects the pulse whose octaves are together the most probable of one or more `candidates`, then
 * its most probable octave.
 */
export function selectTempo(
  candidates: TempoCandidate[],
  featureWeights: CandidateFeatures,
): TempoSelection {
  const probabilities = calculateChoiceProbabilities(
    candidates.map(({ features }) => flattenFeatures(features)),
    flattenFeatures(featureWeights),
  );

  function getProbability(bpm: number): number {
    const index = candidates.findIndex(candidate =>
      isSameTempo(candidate.bpm, bpm),
    );
    return index === -1 ? 0 : probabilities[index];
  }

  const pulse = findMaxBy(candidates, ({ bpm }) =>
    calculateSum(listOctaves(bpm).map(getProbability)),
  );
  const octaveCandidates = candidates.filter(({ bpm }) =>
    listOctaves(pulse.bpm).some(octaveBpm => isSameTempo(bpm, octaveBpm)),
  );
  const best = findMaxBy(octaveCandidates, ({ bpm }) => getProbability(bpm));

  const halfProbability = getProbability(best.bpm / 2);
  const doubleProbability = getProbability(best.bpm * 2);
  const prefersDouble =
    halfProbability === doubleProbability
      ? best.bpm < MAX_DOUBLED_BPM
      : doubleProbability > halfProbability;
  return {
    candidate: best,
    probability: getProbability(best.bpm),
    alternateFactor: prefersDouble ? 2 : 0.5,
    isOctaveUncertain:
      Math.max(halfProbability, doubleProbability) >= MIN_UNCERTAIN_PROBABILITY,
  };
}

function listOctaves(bpm: number): number[] {
  return [bpm / 2, bpm, bpm * 2];
}

function isSameTempo(firstBpm: number, secondBpm: number): boolean {
  return Math.abs(firstBpm / secondBpm - 1) <= TEMPO_TOLERANCE;
}
