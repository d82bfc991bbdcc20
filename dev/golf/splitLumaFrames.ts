import type { LumaFrame } from '../../domain/golf/video/LumaFrame';

/** Splits raw 8-bit luma video into frames of `size` by `size` pixels. */
export function splitLumaFrames(
  bytes: Uint8Array,
  size: number,
  fps: number,
): LumaFrame[] {
  const frameByteCount = size * size;
  if (bytes.length === 0 || bytes.length % frameByteCount !== 0) {
    throw new RangeError(
      `The byte count must be a positive multiple of size² (${frameByteCount}), received ${bytes.length}`,
    );
  }
  return Array.from({ length: bytes.length / frameByteCount }, (_, index) => ({
    timeS: index / fps,
    size,
    pixels: bytes.subarray(
      index * frameByteCount,
      (index + 1) * frameByteCount,
    ),
  }));
}
