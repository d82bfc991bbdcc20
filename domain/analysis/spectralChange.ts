import { calculateRms } from '../signal/samples';
import type { Spectrogram } from './spectrogram';

/** 186 ms, which averages out mains hum and most of the fluctuation of noise. */
const BLOCK_FRAME_COUNT = 16;

/**
 * Returns the fraction of the spectral magnitude that is new from one block to the next: at most 0.07
 * for silence, hum and noise, about 0.25 for music, and about 0.4 for speech.
 */
export function measureSpectralChange(spectrogram: Spectrogram): number {
  let totalRise = 0;
  let totalLevel = 0;
  for (const magnitudes of spectrogram.flat()) {
    let previousLevel = Infinity;
    for (
      let end = BLOCK_FRAME_COUNT;
      end <= magnitudes.length;
      end += BLOCK_FRAME_COUNT
    ) {
      const block = magnitudes.subarray(end - BLOCK_FRAME_COUNT, end);
      const level = calculateRms(block);
      totalRise += Math.max(0, level - previousLevel);
      totalLevel += level;
      previousLevel = level;
    }
  }
  return totalLevel > 0 ? totalRise / totalLevel : 0;
}
