import { clampNumber } from '../math/clampNumber';
import { calculateMean } from '../math/statistics';
import { sampleAutocorrelation } from './autocorrelation';

/** Syllables correlate over a beat or two, but not over two bars. */
const SALIENCE_BEAT_LAGS = [1, 2, 3, 4, 5, 6, 7, 8];
/** A bound on the salience that dense sound reaches by chance in one second. */
const CHANCE_SALIENCE = 0.05;
/** The spectral change of dense sound. Sparser sound, such as speech, correlates more by chance. */
const DENSE_SPECTRAL_CHANGE = 0.22;
/** Keeps the bound below the salience of a metronome, the sparsest sound. */
const MAX_SPARSITY = 5;
/** A lag shortens the part of the recording that overlaps with itself. */
const MEAN_LAG_S = 2;
const MIN_CHANCE_SALIENCE = 0.01;
/** 140 ms, which covers the autocorrelation's peak at lag 0. */
const CENTRAL_PEAK_FRAMES = 12;
/** A bound on the norm of that peak's flank for sharp onsets. */
const SHARP_FLANK_NORM = 0.4;

interface RecordingStatistics {
  durationS: number;
  spectralChange: number;
}

/**
 * Returns the fraction of the salience that chance does not explain, from 0 to 1. The salience is the
 * mean autocorrelation on the beat grid of `bpm`.
 */
export function measurePulseClarity(
  autocorrelation: Float32Array,
  bpm: number,
  recording: RecordingStatistics,
): number {
  const salience = calculateMean(
    sampleAutocorrelation(autocorrelation, bpm, SALIENCE_BEAT_LAGS),
  );
  const chanceSalience =
    calculateChanceSalience(recording) * measureOnsetSoftness(autocorrelation);
  return salience > chanceSalience ? 1 - chanceSalience / salience : 0;
}

function calculateChanceSalience({
  durationS,
  spectralChange,
}: RecordingStatistics): number {
  const sparsity = clampNumber(
    (spectralChange / DENSE_SPECTRAL_CHANGE) ** 2,
    1,
    MAX_SPARSITY,
  );
  return Math.max(
    MIN_CHANCE_SALIENCE,
    (CHANCE_SALIENCE * sparsity) / Math.sqrt(durationS - MEAN_LAG_S),
  );
}

/** Returns a factor from 1. Soft onsets give fewer independent frames, so they correlate more by chance. */
function measureOnsetSoftness(autocorrelation: Float32Array): number {
  const flankNorm = Math.hypot(
    ...autocorrelation.subarray(1, CENTRAL_PEAK_FRAMES),
  );
  return Math.max(1, flankNorm / SHARP_FLANK_NORM);
}
