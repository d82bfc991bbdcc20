import { ANALYSIS_SAMPLE_RATE_HZ } from '../../../domain/signal/sampleRate';
import {
  calculateMeanPower,
  concatenateSamples,
  mixChannels,
} from '../../../domain/signal/samples';
import {
  AUDIO_TOO_LONG_MESSAGE,
  DAMAGED_AUDIO_MESSAGE,
  MAX_AUDIO_DURATION_S,
} from '../../../model/bpm';
import { ApiError } from '../../../model/errors';
import { Resampler } from '../signal/Resampler';
import { isByteStreamFormat, type DetectedAudio } from './AudioFile';
import { decodeByteStream } from './decodeByteStream';
import { decodeContainer } from './decodeContainer';
import { validateSampleCount, validateSampleRate } from './decodingLimits';
import type { PcmChunk } from './PcmChunk';

/** With a silent right channel, the mix has 0.25 of the left one's power. Less needs opposite phase. */
const MIN_MIX_POWER_RATIO = 0.2;

/** Returns the whole file as mono samples at ANALYSIS_SAMPLE_RATE_HZ. */
export async function decodeTrack(file: DetectedAudio): Promise<Float32Array> {
  const { chunks, isComplete } = await decodeMonoChunks(
    file,
    MAX_AUDIO_DURATION_S,
  );
  if (!isComplete) {
    throw new ApiError('payload_too_large', AUDIO_TOO_LONG_MESSAGE);
  }
  return concatenateSamples(chunks);
}

/** Returns at most the first `durationS` as mono samples at ANALYSIS_SAMPLE_RATE_HZ. */
export async function decodeClip(
  file: DetectedAudio,
  durationS: number,
): Promise<Float32Array> {
  const { chunks } = await decodeMonoChunks(file, durationS);
  return concatenateSamples(chunks).subarray(
    0,
    durationS * ANALYSIS_SAMPLE_RATE_HZ,
  );
}

/**
 * Yields at least one chunk, all at one sample rate, or throws `unsupported_media`. Throws
 * `payload_too_large` after MAX_AUDIO_SAMPLE_COUNT samples.
 */
export async function* decodeChunks({
  format,
  bytes,
}: DetectedAudio): AsyncGenerator<PcmChunk> {
  const chunks = isByteStreamFormat(format)
    ? decodeByteStream(format, bytes)
    : decodeContainer(bytes);
  try {
    let firstRateHz: number | undefined;
    let sampleCount = 0;
    for await (const { channelData, sampleRate } of chunks) {
      if (channelData[0]?.length) {
        firstRateHz ??= sampleRate;
        validateSampleRate(sampleRate, firstRateHz);
        sampleCount += channelData.length * channelData[0].length;
        validateSampleCount(sampleCount);
        yield { channelData, sampleRate };
      }
    }
    if (firstRateHz === undefined) {
      throw new Error(`${format} stream has no samples`);
    }
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    const apiError = new ApiError('unsupported_media', DAMAGED_AUDIO_MESSAGE);
    apiError.cause = error;
    throw apiError;
  }
}

async function decodeMonoChunks(
  file: DetectedAudio,
  maxDurationS: number,
): Promise<{ chunks: Float32Array[]; isComplete: boolean }> {
  const chunks: Float32Array[] = [];
  let resampler: Resampler | undefined;
  let sampleCount = 0;
  try {
    for await (const { channelData, sampleRate } of decodeChunks(file)) {
      resampler ??= new Resampler(sampleRate, ANALYSIS_SAMPLE_RATE_HZ);
      chunks.push(
        zeroNonFiniteSamples(
          resampler.resampleChunk(convertToMono(channelData)),
        ),
      );
      sampleCount += channelData[0].length;
      if (sampleCount > maxDurationS * sampleRate) {
        return { chunks, isComplete: false };
      }
    }
    return { chunks, isComplete: true };
  } finally {
    resampler?.dispose();
  }
}

/** Returns the left channel of stereo whose channels cancel each other, and otherwise the mix. */
function convertToMono(channels: Float32Array[]): Float32Array {
  const mix = mixChannels(channels);
  const isOutOfPhase =
    channels.length === 2 &&
    calculateMeanPower(mix) <
      calculateMeanPower(channels[0]) * MIN_MIX_POWER_RATIO;
  return isOutOfPhase ? channels[0] : mix;
}

/** A floating-point file can contain NaN, which would propagate through every sum. */
function zeroNonFiniteSamples(samples: Float32Array): Float32Array {
  for (let index = 0; index < samples.length; index++) {
    if (!Number.isFinite(samples[index])) {
      samples[index] = 0;
    }
  }
  return samples;
}
