export interface LumaPlane {
  width: number;
  height: number;
  /** At least `width`: cameras pad their rows. */
  bytesPerRow: number;
  bytes: Uint8Array;
}

/**
 * Crops the central square of `plane` and reduces it to `size` by `size` pixels. Each pixel is the
 * mean of four samples, so the cost does not depend on the camera's resolution.
 */
export function downsampleLuma(
  { width, height, bytesPerRow, bytes }: LumaPlane,
  size: number,
): Uint8Array<ArrayBuffer> {
  'worklet';
  const cropSize = Math.min(width, height);
  const step = cropSize / size;
  const rightOffset = Math.floor(step / 2);
  const belowOffset = rightOffset * bytesPerRow;
  const columnOffsets = new Int32Array(size);
  for (let column = 0; column < size; column++) {
    columnOffsets[column] = (width - cropSize) / 2 + (column + 0.25) * step;
  }

  const pixels = new Uint8Array(size * size);
  for (let row = 0; row < size; row++) {
    const rowOffset =
      Math.floor((height - cropSize) / 2 + (row + 0.25) * step) * bytesPerRow;
    for (let column = 0; column < size; column++) {
      const offset = rowOffset + columnOffsets[column];
      const sum =
        bytes[offset] +
        bytes[offset + rightOffset] +
        bytes[offset + belowOffset] +
        bytes[offset + belowOffset + rightOffset];
      pixels[row * size + column] = sum / 4;
    }
  }
  return pixels;
}
