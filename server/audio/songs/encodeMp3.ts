import { createMp3Encoder } from 'wasm-media-encoders';
import { mixChannels } from '../../../domain/signal/samples';
import type { DetectedAudio } from '../decoding/AudioFile';
import { decodeChunks } from '../decoding/decodeAudio';

/** The encoder and a decoder delay the audio by this much, and the output has no header that says so. */
const CODEC_DELAY_SAMPLES = 1105;

export interface Mp3Options {
  startS: number;
  endS: number;
  /** The length of the fade at each end. */
  fadeS: number;
  bitrateKbps: 128 | 192;
}

/** Encodes part of `file` as stereo MP3, in which time 0 corresponds to `startS`. */
export async function encodeMp3(
  file: DetectedAudio,
  options: Mp3Options,
): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  const parts: Buffer[] = [];
  let chunkStart = 0;
  for await (const { channelData, sampleRate } of decodeChunks(file)) {
    const outputSampleRate = sampleRate % 48_000 === 0 ? 48_000 : 44_100;
    if (chunkStart === 0) {
      encoder.configure({
        channels: 2,
        sampleRate,
        outputSampleRate,
        bitrate: options.bitrateKbps,
      });
    }
    const start =
      Math.round(
        (options.startS + CODEC_DELAY_SAMPLES / outputSampleRate) * sampleRate,
      ) - chunkStart;
    const end = Math.round(options.endS * sampleRate) - chunkStart;
    if (end <= 0) {
      break;
    }
    if (start < channelData[0].length) {
      const channels = convertToStereo(channelData).map(channel =>
        extractFadedRange(channel, start, end, options.fadeS * sampleRate),
      );
      // The encoder reuses its output array.
      parts.push(Buffer.from(encoder.encode(channels)));
    }
    chunkStart += channelData[0].length;
  }
  return Buffer.concat([...parts, encoder.finalize()]);
}

function convertToStereo(channels: Float32Array[]): Float32Array[] {
  if (channels.length === 2) {
    return channels;
  }
  const mono = mixChannels(channels);
  return [mono, mono];
}

/** `start` and `end` are indexes relative to `samples`, and may lie outside it. */
function extractFadedRange(
  samples: Float32Array,
  start: number,
  end: number,
  fadeLength: number,
): Float32Array {
  const offset = Math.max(0, start);
  const output = samples.slice(offset, end);
  for (let index = 0; index < output.length; index++) {
    const edgeDistance = Math.min(offset + index - start, end - offset - index);
    if (edgeDistance < fadeLength) {
      output[index] *= edgeDistance / fadeLength;
    }
  }
  return output;
}
