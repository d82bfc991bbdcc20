import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import type { ReadableFile } from '../../model/readableFile';
import { FileReadError } from './FileReadError';
import type { ProgressReporter } from './progressReporter';

/** Each read is a call into native code, so one read serves several chunks. */
const READ_SIZE_BYTES = 256 * 1024;
const MAX_BOM_SIZE_BYTES = 3;

/** Reads up to `length` bytes, stopping at the end of `file`. */
export async function readFileRange(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  try {
    return await file.readBytes(
      offset,
      Math.min(length, file.sizeBytes - offset),
    );
  } catch {
    throw new FileReadError('readFailed');
  }
}

/** Returns the encoding that the byte order mark of `file` names, or UTF-8. */
export async function readTextEncoding(file: ReadableFile): Promise<string> {
  const head = await readFileRange(file, 0, MAX_BOM_SIZE_BYTES);
  return getBOMEncoding(head) ?? 'utf-8';
}

/** Passes all of `file` to `onChunk` in order, and reports progress after each chunk. */
export async function readFileChunks(
  file: ReadableFile,
  chunkSizeBytes: number,
  onChunk: (chunk: Uint8Array) => void,
  reportProgress: ProgressReporter,
): Promise<void> {
  for (let offset = 0; offset < file.sizeBytes; offset += READ_SIZE_BYTES) {
    const bytes = await readFileRange(file, offset, READ_SIZE_BYTES);
    for (let start = 0; start < bytes.length; start += chunkSizeBytes) {
      const chunk = bytes.subarray(start, start + chunkSizeBytes);
      onChunk(chunk);
      await reportProgress((offset + start + chunk.length) / file.sizeBytes);
    }
  }
}
