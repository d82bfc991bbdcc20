import {
  MAX_AUDIO_SAMPLE_COUNT,
  TOO_MANY_SAMPLES_MESSAGE,
} from '../../../model/bpm';
import { ApiError } from '../../../model/errors';

const MIN_SAMPLE_RATE_HZ = 7000;
const MAX_SAMPLE_RATE_HZ = 384_000;
/** Bounds the size of a chunk. */
const MAX_CHANNEL_COUNT = 8;

/** `sampleCount` is the total of all channels. */
export function validateSampleCount(sampleCount: number): void {
  if (sampleCount > MAX_AUDIO_SAMPLE_COUNT) {
    throw new ApiError('payload_too_large', TOO_MANY_SAMPLES_MESSAGE);
  }
}

export function validateChannelCount(channelCount: number): void {
  if (channelCount > MAX_CHANNEL_COUNT) {
    throw new RangeError(
      `channelCount must be at most ${MAX_CHANNEL_COUNT}, received ${channelCount}`,
    );
  }
}

export function validateSampleRate(rateHz: number, firstRateHz: number): void {
  if (
    rateHz !== firstRateHz ||
    rateHz < MIN_SAMPLE_RATE_HZ ||
    rateHz > MAX_SAMPLE_RATE_HZ
  ) {
    throw new RangeError(
      `sample rate must be constant and in range, received ${rateHz} after ${firstRateHz}`,
    );
  }
}
