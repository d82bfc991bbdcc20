import { Buffer } from 'buffer';
import { clampNumber } from './math/clampNumber';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Encodes mono samples as 16-bit PCM, clipped to the range from -1 to 1. */
export function encodeWav(samples: Float32Array, sampleRateHz: number): Buffer {
  const pcm = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    pcm[index] = clampNumber(samples[index], -1, 1) * MAX_SAMPLE_VALUE;
  }
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + pcm.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRateHz, 24);
  header.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(pcm.byteLength, 40);
  return Buffer.concat([header, Buffer.from(pcm.buffer)]);
}
