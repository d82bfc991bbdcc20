import { Buffer } from 'buffer';
import { Gunzip } from 'fflate';
import {
  createMemoryFile,
  type ReadableFile,
} from '../../../model/readableFile';
import { FileReadError } from '../FileReadError';
import type { ProgressReporter } from '../progressReporter';
import { readFileChunks, readFileRange } from '../readFileChunks';
import { type ArchiveBudget, assertEntrySize } from './ArchiveBudget';

const CHUNK_SIZE_BYTES = 4 * 1024;
/** A gzip file ends with its expanded size. */
const SIZE_FIELD_BYTES = 4;

async function readDeclaredSize(file: ReadableFile): Promise<number> {
  const offset = Math.max(0, file.sizeBytes - SIZE_FIELD_BYTES);
  return Buffer.from(
    await readFileRange(file, offset, SIZE_FIELD_BYTES),
  ).readUInt32LE(0);
}

async function inflateFile(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const declaredBytes = await readDeclaredSize(file);
  const outputChunks: Uint8Array[] = [];
  let inputBytes = 0;
  let outputBytes = 0;
  const gunzip = new Gunzip(chunk => {
    outputChunks.push(chunk);
    outputBytes += chunk.length;
  });

  function inflateChunk(chunk: Uint8Array): void {
    inputBytes += chunk.length;
    gunzip.push(chunk, inputBytes === file.sizeBytes);
    assertEntrySize(outputBytes);
    // A truncated file declares an arbitrary size, so an early rejection needs the compression ratio to agree.
    const projectedBytes = (outputBytes / inputBytes) * file.sizeBytes;
    assertEntrySize(Math.min(declaredBytes, projectedBytes));
  }

  await readFileChunks(file, CHUNK_SIZE_BYTES, inflateChunk, reportProgress);
  return Buffer.concat(outputChunks);
}

export async function expandGzip(
  file: ReadableFile,
  budget: ArchiveBudget,
  reportProgress: ProgressReporter,
): Promise<ReadableFile> {
  try {
    const bytes = await inflateFile(file, reportProgress);
    budget.addExpandedBytes(bytes.length);
    return createMemoryFile(file.name, bytes);
  } catch (error) {
    throw error instanceof FileReadError
      ? error
      : new FileReadError('damagedFile');
  }
}
