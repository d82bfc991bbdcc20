import { openAsBlob, statSync } from 'node:fs';
import { basename } from 'node:path';
import type { ReadableFile } from '../../model/readableFile';

/** Reads `filePath` in ranges, as the phone reads a picked file. */
export async function openDiskFile(filePath: string): Promise<ReadableFile> {
  const sizeBytes = statSync(filePath).size;
  const blob = await openAsBlob(filePath);
  return {
    name: basename(filePath),
    sizeBytes,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
