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
  return Buffer.concat([
    createHeader(sampleRateHz, 1, samples.length),
    ...frames,
  ]);
}

/** With the default options, a minute takes about 10 KB. */
export function createSilentFlac(
  durationS: number,
  { channelCount = 2, sampleRateHz = 44_100 } = {},
) {
  const subframes = Array(channelCount).fill(
    Buffer.of(CONSTANT_SUBFRAME, 0, 0),
  );
  const frames = Array.from(
    { length: Math.round((durationS * sampleRateHz) / BLOCK_SIZE) },
    (_, index) => createFrame(index, BLOCK_SIZE, sampleRateHz, subframes),
  );
  return Buffer.concat([
    createHeader(sampleRateHz, channelCount, frames.length * BLOCK_SIZE),
    ...frames,
  ]);
}

function createHeader(
  sampleRateHz: number,
  channelCount: number,
  sampleCount: number,
) {
  const streamInfo = Buffer.alloc(34);
  streamInfo.writeUInt16BE(BLOCK_SIZE, 0);
  streamInfo.writeUInt16BE(BLOCK_SIZE, 2);
  streamInfo.writeUInt32BE(
    (sampleRateHz << 12) | ((channelCount - 1) << 9) | (15 << 4),
    10,
  );
  streamInfo.writeUInt32BE(sampleCount, 14);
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
