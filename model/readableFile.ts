/** A file that the user picked. It is read in ranges, so that a large one need not fit in memory. */
export interface ReadableFile {
  name: string;
  sizeBytes: number;
  /** The caller keeps `offset + length` within `sizeBytes`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export function createMemoryFile(
  name: string,
  bytes: Uint8Array,
): ReadableFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) =>
      bytes.subarray(offset, offset + length),
  };
}
