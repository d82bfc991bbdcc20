import type { Fft } from '../signal/Fft';
import { calculateAutocorrelation } from './autocorrelation';
import { mixBandOnsets, smoothOnsets } from './onsetStrength';

/** The signals that every tempo candidate is compared with. */
export interface RhythmSignals {
  /** Smoothed onset strength by frame, with an RMS of 1. */
  onsets: Float32Array;
  /** The same for each band. */
  bandOnsets: Float32Array[];
  autocorrelation: Float32Array;
}

export function createRhythmSignals(
  bandOnsets: Float32Array[],
  bandWeights: number[],
  fft: Fft,
): RhythmSignals {
  const onsets = mixBandOnsets(bandOnsets, bandWeights);
  return {
    onsets: smoothOnsets(onsets),
    bandOnsets: bandOnsets.map(smoothOnsets),
    autocorrelation: calculateAutocorrelation(onsets, fft),
  };
}
