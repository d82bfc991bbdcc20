import { Buffer } from 'buffer';
import JSZip from 'jszip';
import {
  createMemoryFile,
  type ReadableFile,
} from '../../../model/readableFile';
import { FileReadError } from '../FileReadError';
import type { ProgressReporter } from '../progressReporter';
import { readFileRange } from '../readFileChunks';
import { type ArchiveBudget, assertEntrySize } from './ArchiveBudget';

declare module 'jszip' {
  // JSZip documents this method, but its type declarations omit it.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** The resource forks that macOS adds have the extension of the file that they describe. */
const MACOS_METADATA_PATH = /(?:^|\/)(?:__MACOSX\/|\._)/;

export interface ZipEntry {
  path: string;
  expandFile(reportProgress: ProgressReporter): Promise<ReadableFile>;
}

/** Inflates `entry` one chunk at a time, and stops at the chunk that exceeds `budget`. */
function inflateEntry(
  entry: JSZip.JSZipObject,
  budget: ArchiveBudget,
  reportProgress: ProgressReporter,
): Promise<ReadableFile> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;

  async function addChunk(chunk: Uint8Array, fraction: number): Promise<void> {
    sizeBytes += chunk.length;
    assertEntrySize(sizeBytes);
    budget.addExpandedBytes(chunk.length);
    chunks.push(chunk);
    await reportProgress(fraction);
  }

  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk, { percent }) => {
        stream.pause();
        addChunk(chunk, percent / 100).then(() => stream.resume(), reject);
      })
      .on('error', () => reject(new FileReadError('unreadableArchive')))
      .on('end', () =>
        resolve(createMemoryFile(entry.name, Buffer.concat(chunks))),
      )
      .resume();
  });
}

/** Lists the files of a zip without expanding them. */
export async function openZip(
  file: ReadableFile,
  budget: ArchiveBudget,
): Promise<ZipEntry[]> {
  const bytes = await readFileRange(file, 0, file.sizeBytes);
  const zip = await JSZip.loadAsync(bytes).catch(() => {
    throw new FileReadError('unreadableArchive');
  });
  const entries = zip.filter(
    (path, entry) => !entry.dir && !MACOS_METADATA_PATH.test(path),
  );
  budget.addEntries(entries.length);
  return entries.map(entry => ({
    path: entry.name,
    expandFile: reportProgress => inflateEntry(entry, budget, reportProgress),
  }));
}
