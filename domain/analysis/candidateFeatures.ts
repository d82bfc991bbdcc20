import {
  calculateDotProduct,
  calculateMean,
  calculateSum,
} from '../math/statistics';
import { sampleAutocorrelation } from './autocorrelation';
import type { RhythmSignals } from './RhythmSignals';
import { MIN_AUDIBLE_STRENGTH, sampleBeatPhase } from './trackBeats';

const REFERENCE_BPM = 120;
const PERIODICITY_BEAT_LAGS = [
  1 / 8,
  1 / 6,
  1 / 4,
  1 / 3,
  1 / 2,
  1,
  2,
  3,
  4,
  8,
];
/** 170 ms, which is past the autocorrelation's peak at lag 0. */
const MIN_PEAK_LAG_FRAMES = 15;
/** The beat and the offbeat. */
const OCCUPANCY_PHASES = [0, 1 / 2];
const ACCENT_BEAT_LAGS = [1, 2, 3, 4];

/** The evidence that a tempo is the one that a listener would tap. */
export interface CandidateFeatures {
  /** The octaves from REFERENCE_BPM and their square, whose weights form a log-normal prior. */
  tempoPrior: number[];
  /** The autocorrelation at PERIODICITY_BEAT_LAGS, relative to its highest peak. */
  periodicity: number[];
  /** The fraction of beats with an audible onset at each of OCCUPANCY_PHASES. */
  occupancy: number[];
  /** The mean onset strength on the beat in each band. */
  bandStrength: number[];
  /** The correlation of beats ACCENT_BEAT_LAGS apart. Kick and snare alternate at the right octave. */
  accentCorrelation: number[];
  /** One value, which is high when every other beat is much weaker, as at double the tempo. */
  unevenness: number[];
}

export function measureFeatures(
  { onsets, bandOnsets, autocorrelation }: RhythmSignals,
  bpm: number,
  beatFrames: number[],
): CandidateFeatures {
  const octaves = Math.log2(bpm / REFERENCE_BPM);
  const strengthsByBand = bandOnsets.map(band =>
    sampleBeatPhase(band, beatFrames, 0),
  );
  return {
    tempoPrior: [octaves, octaves ** 2],
    periodicity: measurePeriodicity(autocorrelation, bpm),
    occupancy: OCCUPANCY_PHASES.map(phase =>
      measureOccupancy(sampleBeatPhase(onsets, beatFrames, phase)),
    ),
    bandStrength: strengthsByBand.map(calculateMean),
    accentCorrelation: correlateAccents(strengthsByBand),
    unevenness: [measureUnevenness(sampleBeatPhase(onsets, beatFrames, 0))],
  };
}

/** Returns features, or their weights, as one vector in a fixed order. */
export function flattenFeatures(features: CandidateFeatures): number[] {
  return [
    ...features.tempoPrior,
    ...features.periodicity,
    ...features.occupancy,
    ...features.bandStrength,
    ...features.accentCorrelation,
    ...features.unevenness,
  ];
}

function measurePeriodicity(
  autocorrelation: Float32Array,
  bpm: number,
): number[] {
  const peak = Math.max(...autocorrelation.subarray(MIN_PEAK_LAG_FRAMES));
  return sampleAutocorrelation(autocorrelation, bpm, PERIODICITY_BEAT_LAGS).map(
    correlation => correlation / peak,
  );
}

function measureOccupancy(strengths: number[]): number {
  const audibleStrengths = strengths.filter(
    strength => strength >= MIN_AUDIBLE_STRENGTH,
  );
  return audibleStrengths.length / strengths.length;
}

/** Returns the squared ratio of the mean change between consecutive `strengths` to their mean size. */
function measureUnevenness(strengths: number[]): number {
  const changes = strengths
    .slice(1)
    .map((strength, index) => Math.abs(strength - strengths[index]));
  return (calculateMean(changes) / calculateMean(strengths.map(Math.abs))) ** 2;
}

/** An accent is a beat's deviation from the mean strength of its band. */
function correlateAccents(strengthsByBand: number[][]): number[] {
  const accentsByBand = strengthsByBand.map(strengths => {
    const mean = calculateMean(strengths);
    return strengths.map(strength => strength - mean);
  });
  const variance = sumLaggedProducts(accentsByBand, 0);
  return ACCENT_BEAT_LAGS.map(beatLag =>
    variance > 0 ? sumLaggedProducts(accentsByBand, beatLag) / variance : 0,
  );
}

function sumLaggedProducts(sequences: number[][], lag: number): number {
  return calculateSum(
    sequences.map(values => calculateDotProduct(values.slice(lag), values)),
  );
}
