/**
 * Tempo estimation after Percival and Tzanetakis, "Streamlined tempo estimation based on
 * autocorrelation and cross-correlation with pulses" (2014): log spectral flux, generalised
 * autocorrelation with harmonic enhancement, and cross-correlation with pulse trains.
 *
 * Here the autocorrelation runs per band, a tempo prior selects the octave, and the pulse trains
 * span the whole recording, which gives the phase and a period finer than one frame.
 */
import { MIN_VERIFIED_CONFIDENCE } from '../../model/bpm';
import type { Fft } from '../signal/Fft';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../signal/sampleRate';
import { mixChannels } from '../signal/samples';
import { calculateAutocorrelation } from './autocorrelation';
import { fitBeatGrid } from './beatGrid';
import {
  findStrongestPulse,
  measurePulseSalience,
  PRIOR_CENTRE_BPM,
  selectOctave,
} from './beatPeriod';
import { detectSubdivision, measureSteadiness } from './beatStatistics';
import { calculateOnsetStrength } from './onsetStrength';
import { measureSpectralChange } from './spectralChange';
import type { TempoEstimate } from './TempoEstimate';
import { trackBeats } from './trackBeats';

const MIN_DURATION_S = 3;
/** Hum aliases with the frame rate into periodic flux, but changes no more than noise does. */
const MIN_SPECTRAL_CHANGE = 0.11;
/** A bound on the salience that dense sound reaches by chance in one second. */
const CHANCE_SALIENCE = 0.05;
/** The spectral change of dense sound. Sparser sound, such as speech, correlates more by chance. */
const DENSE_SPECTRAL_CHANGE = 0.18;
/** A lag shortens the part of the recording that overlaps with itself. */
const MEAN_LAG_S = 2;
const MIN_SALIENCE = 0.01;
/** A smaller lead over an unrelated tempo lowers the confidence in proportion. */
const UNAMBIGUOUS_MARGIN = 0.2;
/** An alternate tempo within this distance of the prior's centre is plausible. */
const PLAUSIBLE_OCTAVES = 0.75;

/** Returns the tempo of mono `samples` at ANALYSIS_SAMPLE_RATE_HZ, or null without a steady beat. */
export function estimateTempo(
  samples: Float32Array,
  fft: Fft,
): TempoEstimate | null {
  const durationS = samples.length / ANALYSIS_SAMPLE_RATE_HZ;
  const spectralChange = measureSpectralChange(samples, fft);
  if (durationS < MIN_DURATION_S || spectralChange < MIN_SPECTRAL_CHANGE) {
    return null;
  }

  const bands = calculateOnsetStrength(samples, fft);
  const autocorrelation = calculateAutocorrelation(bands, fft);
  const pulse = findStrongestPulse(autocorrelation);
  const salience = measurePulseSalience(autocorrelation, pulse.bpm);
  const requiredSalience = calculateRequiredSalience(durationS, spectralChange);
  if (salience < requiredSalience) {
    return null;
  }

  const beatBpm = selectOctave(autocorrelation, pulse.bpm, [0.5, 1, 2]);
  const alternateFactor =
    selectOctave(autocorrelation, beatBpm, [0.5, 2]) / beatBpm;
  const { bpm, firstBeatS } = fitBeatGrid(bands, beatBpm);
  const onsets = mixChannels(bands);
  const beatTimesS = trackBeats(onsets, bpm);
  const confidence =
    (1 - requiredSalience / salience) *
    Math.min(1, pulse.margin / UNAMBIGUOUS_MARGIN);
  return {
    bpm,
    alternateBpm: bpm * alternateFactor,
    isOctaveUncertain:
      Math.abs(Math.log2((bpm * alternateFactor) / PRIOR_CENTRE_BPM)) <
      PLAUSIBLE_OCTAVES,
    confidence,
    verified: confidence >= MIN_VERIFIED_CONFIDENCE,
    beatTimesS,
    steadiness: measureSteadiness(beatTimesS, bpm),
    subdivision: detectSubdivision(onsets, beatTimesS),
    firstBeatS,
    durationS,
  };
}

function calculateRequiredSalience(
  durationS: number,
  spectralChange: number,
): number {
  const sparsity = Math.max(1, spectralChange / DENSE_SPECTRAL_CHANGE);
  return Math.max(
    MIN_SALIENCE,
    (CHANCE_SALIENCE * sparsity) / Math.sqrt(durationS - MEAN_LAG_S),
  );
}
