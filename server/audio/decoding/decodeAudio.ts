import {
  AUDIO_TOO_LONG_MESSAGE,
  DAMAGED_AUDIO_MESSAGE,
  MAX_AUDIO_DURATION_S,
} from '../../../model/bpm';
import { ApiError } from '../../../model/errors';
import { Resampler } from '../signal/Resampler';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../../domain/signal/sampleRate';
import {
  calculateMeanPower,
  concatenateSamples,
  mixChannels,
} from '../../../domain/signal/samples';
import type { AudioFile } from './AudioFile';
import type { EncodedStream, PcmChunk } from './EncodedStream';
import { openStream } from './openStream';

const MIN_SAMPLE_RATE_HZ = 7000;
const MAX_SAMPLE_RATE_HZ = 384_000;
/** After a corrupt frame, a decoder may buffer the rest of the file without returning samples. */
const MAX_EMPTY_BLOCK_COUNT = 500;
/** With a silent right channel, the mix has 0.25 of the left one's power. Less needs opposite phase. */
const MIN_MIX_POWER_RATIO = 0.2;

/** Returns the whole file as mono samples at ANALYSIS_SAMPLE_RATE_HZ. */
export async function decodeTrack(file: AudioFile): Promise<Float32Array> {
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
  file: AudioFile,
  durationS: number,
): Promise<Float32Array> {
  const { chunks } = await decodeMonoChunks(file, durationS);
  return concatenateSamples(chunks).subarray(
    0,
    durationS * ANALYSIS_SAMPLE_RATE_HZ,
  );
}

/** Yields at least one chunk, all at one sample rate, or throws `unsupported_media`. */
export async function* decodeChunks(file: AudioFile): AsyncGenerator<PcmChunk> {
  try {
    let firstRateHz: number | undefined;
    for (const chunk of decodeBlocks(await openStream(file))) {
      if (chunk.channelData[0]?.length) {
        firstRateHz ??= chunk.sampleRate;
        validateSampleRate(chunk.sampleRate, firstRateHz);
        yield chunk;
      }
    }
    if (firstRateHz === undefined) {
      throw new Error(`${file.format} stream has no samples`);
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
  file: AudioFile,
  maxDurationS: number,
): Promise<{ chunks: Float32Array[]; isComplete: boolean }> {
  const chunks: Float32Array[] = [];
  let resampler: Resampler | undefined;
  let sampleCount = 0;
  for await (const { channelData, sampleRate } of decodeChunks(file)) {
    resampler ??= new Resampler(sampleRate, ANALYSIS_SAMPLE_RATE_HZ);
    chunks.push(
      zeroNonFiniteSamples(resampler.resampleChunk(convertToMono(channelData))),
    );
    sampleCount += channelData[0].length;
    if (sampleCount > maxDurationS * sampleRate) {
      return { chunks, isComplete: false };
    }
  }
  return { chunks, isComplete: true };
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

function* decodeBlocks({
  decoder,
  blocks,
}: EncodedStream): Generator<PcmChunk> {
  try {
    let emptyBlockCount = 0;
    for (const block of blocks) {
      const chunk = decoder.decode(block);
      emptyBlockCount = chunk.channelData[0]?.length ? 0 : emptyBlockCount + 1;
      if (emptyBlockCount > MAX_EMPTY_BLOCK_COUNT) {
        throw new Error(
          `${emptyBlockCount} consecutive blocks have no samples`,
        );
      }
      yield chunk;
    }
    if (decoder.flush) {
      yield decoder.flush();
    }
  } finally {
    decoder.free();
  }
}

function validateSampleRate(rateHz: number, firstRateHz: number): void {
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

/** A floating-point file can contain NaN, which would propagate through every sum. */
function zeroNonFiniteSamples(samples: Float32Array): Float32Array {
  for (let index = 0; index < samples.length; index++) {
    if (!Number.isFinite(samples[index])) {
      samples[index] = 0;
    }
  }
  return samples;
}
