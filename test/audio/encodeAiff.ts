import { encodeBigEndianPcm, encodeUint16, encodeUint32 } from './binaryFields';

const FLOAT80_EXPONENT_BIAS = 16_383;

/** Encodes mono 16-bit AIFF, with `id3Tag` after the samples. */
export function encodeAiff(
  samples: Float32Array,
  sampleRateHz: number,
  id3Tag: Buffer = Buffer.alloc(0),
) {
  return createChunk(
    'FORM',
    Buffer.from('AIFF'),
    createChunk(
      'COMM',
      encodeUint16(1),
      encodeUint32(samples.length),
      encodeUint16(16),
      encodeFloat80(sampleRateHz),
    ),
    createChunk('SSND', encodeUint32(0, 0), encodeBigEndianPcm(samples)),
    createChunk('ID3 ', id3Tag),
  );
}

function createChunk(id: string, ...fields: Buffer[]) {
  const body = Buffer.concat(fields);
  return Buffer.concat([Buffer.from(id), encodeUint32(body.length), body]);
}

function encodeFloat80(integer: number) {
  const shift = Math.clz32(integer);
  return Buffer.concat([
    encodeUint16(FLOAT80_EXPONENT_BIAS + 31 - shift),
    encodeUint32(integer << shift, 0),
  ]);
}
