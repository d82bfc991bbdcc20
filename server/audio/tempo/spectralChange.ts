import { ShortTimeFft } from '../signal/ShortTimeFft';

/** 186 ms, which resolves the harmonics of mains hum. */
const WINDOW_SIZE = 2048;

const shortTimeFft = new ShortTimeFft(WINDOW_SIZE, WINDOW_SIZE);

/**
 * Returns the fraction of the spectral magnitude that is new from one window to the next. It is 0
 * for silence and near 0 for a constant tone.
 */
export function measureSpectralChange(samples: Float32Array): number {
  const previousMagnitudes = new Float32Array(WINDOW_SIZE / 2).fill(Infinity);
  let totalRise = 0;
  let totalMagnitude = 0;
  shortTimeFft.visitFrames(samples, power => {
    let frameRise = 0;
    let frameMagnitude = 0;
    for (let bin = 0; bin < power.length; bin++) {
      const magnitude = Math.sqrt(power[bin]);
      frameRise += Math.max(0, magnitude - previousMagnitudes[bin]);
      frameMagnitude += magnitude;
      previousMagnitudes[bin] = magnitude;
    }
    totalRise += frameRise;
    totalMagnitude += frameMagnitude;
  });
  return totalMagnitude > 0 ? totalRise / totalMagnitude : 0;
}
