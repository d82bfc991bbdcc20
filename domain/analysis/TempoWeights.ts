import type { CandidateFeatures } from './candidateFeatures';

export interface TempoWeights {
  /** The weight of each band in the onset strength. */
  bands: number[];
  /** The weight of each feature in a candidate's score. */
  features: CandidateFeatures;
}
