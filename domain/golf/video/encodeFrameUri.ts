import { Buffer } from 'buffer';
import type { LumaFrame } from './LumaFrame';

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
const PALETTE_OFFSET = FILE_HEADER_BYTES + INFO_HEADER_BYTES;
const GREY_LEVEL_COUNT = 256;
const PIXEL_OFFSET = PALETTE_OFFSET + 4 * GREY_LEVEL_COUNT;

/** Returns a data URI of an 8-bit BMP, which iOS, Android and browsers decode. `size` must be a multiple of 4. */
export function encodeFrameUri({ size, pixels }: LumaFrame): string {
  const bytes = Buffer.alloc(PIXEL_OFFSET + pixels.length);
  bytes.write('BM', 0);
  bytes.writeUInt32LE(bytes.length, 2);
  bytes.writeUInt32LE(PIXEL_OFFSET, 10);
  bytes.writeUInt32LE(INFO_HEADER_BYTES, 14);
  bytes.writeUInt32LE(size, 18); // Width
  bytes.writeUInt32LE(size, 22); // Height
  bytes.writeUInt16LE(1, 26); // Plane count
  bytes.writeUInt16LE(8, 28); // Bits per pixel

  for (let level = 0; level < GREY_LEVEL_COUNT; level++) {
    bytes.set([level, level, level], PALETTE_OFFSET + 4 * level);
  }
  // BMP stores the bottom row first.
  for (let row = 0; row < size; row++) {
    bytes.set(
      pixels.subarray(row * size, (row + 1) * size),
      bytes.length - (row + 1) * size,
    );
  }
  return `data:image/bmp;base64,${bytes.toString('base64')}`;
}
