import {
  addSamples,
  calculateMovingAverage,
  calculateRms,
  sumRange,
} from '../signal/samples';
import { FRAME_RATE_HZ, type Spectrogram } from './spectrogram';

/** Frames two hops apart do not overlap. */
const FLUX_LAG_FRAMES = 2;
/** Half a second: slower changes are dynamics, not rhythm. */
const TREND_RADIUS_FRAMES = Math.round(FRAME_RATE_HZ / 2);
/** This fraction of the mean flux limits the amplification of a quiet passage. */
const RELATIVE_TREND_FLOOR = 0.3;
/** 12 ms, because the instruments of one beat do not start together. */
const SMOOTHING_RADIUS_FRAMES = 1;

/** Returns the onset strength of each band by frame, with a mean near 0 and an RMS of 1. */
export function calculateBandOnsets(spectrogram: Spectrogram): Float32Array[] {
  return spectrogram.map(band =>
    normalizeRms(removeDynamics(calculateSpectralFlux(band))),
  );
}

export function mixBandOnsets(
  bandOnsets: Float32Array[],
  bandWeights: number[],
): Float32Array {
  const onsets = new Float32Array(bandOnsets[0].length);
  bandOnsets.forEach((band, index) =>
    addSamples(onsets, band, bandWeights[index]),
  );
  return onsets;
}

/** The result has an RMS of 1. */
export function smoothOnsets(onsets: Float32Array): Float32Array {
  return normalizeRms(calculateMovingAverage(onsets, SMOOTHING_RADIUS_FRAMES));
}

/** Sums the rises in linear magnitude. Log magnitudes would make a quiet offbeat as strong as a beat. */
function calculateSpectralFlux(subBands: Float32Array[]): Float32Array {
  const frameCount = subBands[0].length;
  const flux = new Float32Array(frameCount);
  for (const magnitudes of subBands) {
    for (let frame = FLUX_LAG_FRAMES; frame < frameCount; frame++) {
      const rise = magnitudes[frame] - magnitudes[frame - FLUX_LAG_FRAMES];
      if (rise > 0) {
        flux[frame] += rise;
      }
    }
  }
  return flux;
}

function removeDynamics(flux: Float32Array): Float32Array {
  const meanFlux = sumRange(flux, 0, flux.length) / flux.length;
  if (meanFlux === 0) {
    return flux;
  }
  const floor = RELATIVE_TREND_FLOOR * meanFlux;
  return calculateMovingAverage(flux, TREND_RADIUS_FRAMES).map(
    (trend, frame) => (flux[frame] - trend) / (trend + floor),
  );
}

function normalizeRms(values: Float32Array): Float32Array {
  const rms = calculateRms(values);
  return rms > 0 ? values.map(value => value / rms) : values;
}
