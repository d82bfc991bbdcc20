import { calculateCrc, encodeBigEndianPcm, encodeUint16 } from './binaryFields';

const BLOCK_SIZE = 4096;
const CONSTANT_SUBFRAME = 0x00;
const VERBATIM_SUBFRAME = 0x02;

/** Encodes mono 16-bit FLAC without compression. */
export function encodeFlac(samples: Float32Array, sampleRateHz: number) {
  const frames: Buffer[] = [];
  for (let offset = 0; offset < samples.length; offset += BLOCK_SIZE) {
    const block = samples.subarray(offset, offset + BLOCK_SIZE);
    const subframe = Buffer.concat([
      Buffer.of(VERBATIM_SUBFRAME),
      encodeBigEndianPcm(block),
    ]);
    frames.push(
      createFrame(frames.length, block.length, sampleRateHz, [subframe]),
    );
  }
  return Buffer.concat([createHeader(sampleRateHz, 1), ...frames]);
}

/** Returns stereo silence at 44.1 kHz, in about 10 KB per minute. */
export function createSilentFlac(durationS: number) {
  const subframe = Buffer.of(CONSTANT_SUBFRAME, 0, 0);
  const frames = Array.from(
    { length: Math.round((durationS * 44_100) / BLOCK_SIZE) },
    (_, index) => createFrame(index, BLOCK_SIZE, 44_100, [subframe, subframe]),
  );
  return Buffer.concat([createHeader(44_100, 2), ...frames]);
}

/** The STREAMINFO block leaves the sample count unknown. */
function createHeader(sampleRateHz: number, channelCount: number) {
  const streamInfo = Buffer.alloc(34);
  streamInfo.writeUInt16BE(BLOCK_SIZE, 0);
  streamInfo.writeUInt16BE(BLOCK_SIZE, 2);
  streamInfo.writeUInt32BE(
    (sampleRateHz << 12) | ((channelCount - 1) << 9) | (15 << 4),
    10,
  );
  return Buffer.concat([
    Buffer.from('fLaC'),
    Buffer.of(0x80, 0, 0, streamInfo.length),
    streamInfo,
  ]);
}

function createFrame(
  index: number,
  sampleCount: number,
  sampleRateHz: number,
  subframes: Buffer[],
) {
  const header = Buffer.concat([
    Buffer.of(0xff, 0xf8, 0x7d, ((subframes.length - 1) << 4) | 0x08),
    // FLAC encodes the frame number like a UTF-8 code point.
    Buffer.from(String.fromCodePoint(index)),
    encodeUint16(sampleCount - 1, sampleRateHz),
  ]);
  const body = Buffer.concat([
    header,
    Buffer.of(calculateCrc(header, 8, 0x07)),
    ...subframes,
  ]);
  return Buffer.concat([body, encodeUint16(calculateCrc(body, 16, 0x8005))]);
}
