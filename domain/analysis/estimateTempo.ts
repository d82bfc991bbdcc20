/**
 * Tempo candidates come from a generalised autocorrelation of spectral flux, after Percival and
 * Tzanetakis, "Streamlined tempo estimation based on autocorrelation and cross-correlation with
 * pulses" (2014). The beats of each candidate are tracked, and a log-linear model selects one.
 */
import type { Fft } from '../signal/Fft';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../signal/sampleRate';
import {
  calculateBeatTimes,
  detectBeatDivision,
  fitFirstBeat,
} from './beatStatistics';
import { FITTED_WEIGHTS } from './fittedWeights';
import { calculateBandOnsets } from './onsetStrength';
import { measurePitchStability } from './pitchStability';
import { measurePulseClarity } from './pulseClarity';
import { createRhythmSignals } from './RhythmSignals';
import { selectTempo } from './selectTempo';
import { measureSpectralChange } from './spectralChange';
import { calculateSpectrogram } from './spectrogram';
import { measureSteadyTempo } from './steadyTempo';
import { findTempoCandidates } from './tempoCandidates';
import { MIN_VERIFIED_CONFIDENCE, type TempoEstimate } from './TempoEstimate';
import type { TempoWeights } from './TempoWeights';

const MIN_DURATION_S = 3;
/** Hum aliases with the frame rate into periodic flux, but changes no more than noise does. */
const MIN_SPECTRAL_CHANGE = 0.08;
/** Without a clear pulse, held notes distinguish music from speech. */
const MIN_PITCH_STABILITY = 0.25;

/**
 * Returns the tempo and beats of mono `samples` at ANALYSIS_SAMPLE_RATE_HZ, or null for silence,
 * noise and speech. Only cross-validation passes `weights`.
 */
export function estimateTempo(
  samples: Float32Array,
  fft: Fft,
  weights: TempoWeights = FITTED_WEIGHTS,
): TempoEstimate | null {
  const durationS = samples.length / ANALYSIS_SAMPLE_RATE_HZ;
  const spectrogram = calculateSpectrogram(samples, fft);
  const spectralChange = measureSpectralChange(spectrogram);
  if (durationS < MIN_DURATION_S || spectralChange < MIN_SPECTRAL_CHANGE) {
    return null;
  }

  const signals = createRhythmSignals(
    calculateBandOnsets(spectrogram),
    weights.bands,
    fft,
  );
  const candidates = findTempoCandidates(signals);
  if (candidates.length === 0) {
    return null;
  }

  const { candidate, probability, alternateFactor, isOctaveUncertain } =
    selectTempo(candidates, weights.features);
  const tempo = measureSteadyTempo(signals.onsets, candidate.beatFrames);
  const clarity = measurePulseClarity(signals.autocorrelation, candidate.bpm, {
    durationS,
    spectralChange,
  });
  const isMusic =
    clarity > 0 || measurePitchStability(samples, fft) >= MIN_PITCH_STABILITY;
  if (!tempo || !isMusic) {
    return null;
  }

  const beatTimesS = calculateBeatTimes(candidate.beatFrames);
  const confidence = probability * tempo.steadiness * clarity;
  return {
    bpm: tempo.bpm,
    alternateBpm: tempo.bpm * alternateFactor,
    isOctaveUncertain,
    confidence,
    verified: confidence >= MIN_VERIFIED_CONFIDENCE,
    beatTimesS,
    firstBeatS: fitFirstBeat(beatTimesS, tempo.bpm),
    steadiness: tempo.steadiness,
    beatDivision: detectBeatDivision(signals.onsets, candidate.beatFrames),
    durationS,
  };
}
