import { encodeFrameUri } from './encodeFrameUri';

const FRAME = {
  timeS: 0,
  size: 4,
  pixels: Uint8Array.from({ length: 16 }, (_, index) => index),
};
const bytes = Buffer.from(encodeFrameUri(FRAME).split(',')[1], 'base64');

describe('encodeFrameUri', () => {
  it('writes the width, height and bit depth at their BMP offsets', () => {
    expect([
      bytes.readInt32LE(18),
      bytes.readInt32LE(22),
      bytes.readUInt16LE(28),
    ]).toEqual([4, 4, 8]);
  });

  it('starts the pixel data with the bottom row', () => {
    expect(bytes[bytes.readUInt32LE(10)]).toBe(12);
  });
});
