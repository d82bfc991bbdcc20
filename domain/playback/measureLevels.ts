/** Reads a small fraction of a recording's samples, because it runs on the phone's JavaScript thread. */
import { clampNumber } from '../math/clampNumber';

/** −16 dB of full scale, near the level to which streaming services normalise. */
const TARGET_RMS = 0.16;
const MAX_GAIN = 4;
/** Leaves 2 dB for a peak between the samples that are read. */
const MAX_AMPLIFIED_PEAK = 0.8;
/** A window that is 26 dB below the recording's level counts as silence. */
const SILENCE_RATIO = 0.05;
const WINDOW_DURATION_S = 0.02;
const MAX_TRIM_S = 30;
const RECORDING_SAMPLE_COUNT = 20_000;
const WINDOW_SAMPLE_COUNT = 64;

export interface AudioLevels {
  /** The time span between the recording's silent ends. */
  startS: number;
  endS: number;
  /** Brings the recording to the common loudness, as far as its peaks allow. */
  gain: number;
}

export function measureLevels(
  channels: Float32Array[],
  sampleRateHz: number,
): AudioLevels {
  const durationS = channels[0].length / sampleRateHz;
  const { rms, peak } = measureAmplitude(channels, RECORDING_SAMPLE_COUNT);
  const maxTrimS = Math.min(MAX_TRIM_S, durationS / 2);

  function isSilent(windowStartS: number): boolean {
    const startIndex = Math.round(windowStartS * sampleRateHz);
    const endIndex = startIndex + Math.ceil(WINDOW_DURATION_S * sampleRateHz);
    const windows = channels.map(samples =>
      samples.subarray(startIndex, endIndex),
    );
    return (
      measureAmplitude(windows, WINDOW_SAMPLE_COUNT).rms < SILENCE_RATIO * rms
    );
  }

  let startS = 0;
  while (startS < maxTrimS && isSilent(startS)) {
    startS += WINDOW_DURATION_S;
  }
  let endS = durationS;
  while (durationS - endS < maxTrimS && isSilent(endS - WINDOW_DURATION_S)) {
    endS -= WINDOW_DURATION_S;
  }
  const maxGain = clampNumber(MAX_AMPLIFIED_PEAK / peak, 1, MAX_GAIN);
  return { startS, endS, gain: Math.min(TARGET_RMS / rms, maxGain) };
}

/** Reads about `sampleCount` evenly spaced samples of each channel. */
function measureAmplitude(
  channels: Float32Array[],
  sampleCount: number,
): { rms: number; peak: number } {
  const stride = Math.ceil(channels[0].length / sampleCount);
  let squareSum = 0;
  let readCount = 0;
  let peak = 0;
  for (const samples of channels) {
    for (let index = 0; index < samples.length; index += stride) {
      squareSum += samples[index] * samples[index];
      peak = Math.max(peak, Math.abs(samples[index]));
      readCount += 1;
    }
  }
  return { rms: Math.sqrt(squareSum / readCount), peak };
}
