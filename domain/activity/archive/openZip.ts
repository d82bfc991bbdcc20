import { Buffer } from 'buffer';
import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import {
  createMemoryFile,
  type ReadableFile,
} from '../../../model/readableFile';
import {
  ActivityFileError,
  convertToActivityFileError,
} from '../ActivityFileError';
import type { ProgressReporter } from '../progressReporter';
import { readFileRange } from '../readFileChunks';
import type { ArchiveBudget } from './ArchiveBudget';

declare module 'jszip' {
  // JSZip documents this method, but its type declarations omit it.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** The resource forks that macOS adds have the extension of the file that they describe. */
const MACOS_METADATA_PATH = /(?:^|\/)(?:__MACOSX\/|\._)/;

export interface ZipEntry {
  expandFile(reportProgress: ProgressReporter): Promise<ReadableFile>;
}

/**
 * Adds the sizes in the zip's directory to `budget` and returns their sum,
 * without expanding anything. JSZip does not expose these sizes.
 */
function reserveDeclaredSizes(
  bytes: Uint8Array,
  budget: ArchiveBudget,
): number {
  let declaredBytes = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      budget.addEntry();
      budget.addExpandedBytes(originalSize);
      declaredBytes += originalSize;
      return false;
    },
  });
  return declaredBytes;
}

/** Inflates `entry`, waiting for `onChunk` after each chunk and stopping when it rejects. */
function inflateEntry(
  entry: JSZip.JSZipObject,
  onChunk: (sizeBytes: number, fraction: number) => Promise<void>,
): Promise<ReadableFile> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk, { percent }) => {
        chunks.push(chunk);
        stream.pause();
        onChunk(chunk.length, percent / 100).then(
          () => stream.resume(),
          reject,
        );
      })
      .on('error', () => reject(new ActivityFileError('unreadableArchive')))
      .on('end', () =>
        resolve(createMemoryFile(entry.name, Buffer.concat(chunks))),
      )
      .resume();
  });
}

/** Lists the files of a zip. It is refused before anything is expanded if it exceeds `budget`. */
export async function openZip(
  file: ReadableFile,
  budget: ArchiveBudget,
): Promise<ZipEntry[]> {
  try {
    const bytes = await readFileRange(file, 0, file.sizeBytes);
    let remainingBytes = reserveDeclaredSizes(bytes, budget);
    const zip = await JSZip.loadAsync(bytes);
    return zip
      .filter((path, entry) => !entry.dir && !MACOS_METADATA_PATH.test(path))
      .map(entry => ({
        expandFile: reportProgress =>
          inflateEntry(entry, async (sizeBytes, fraction) => {
            remainingBytes -= sizeBytes;
            // The directory understates the sizes.
            if (remainingBytes < 0) {
              throw new ActivityFileError('unreadableArchive');
            }
            await reportProgress(fraction);
          }),
      }));
  } catch (error) {
    throw convertToActivityFileError(error, 'unreadableArchive');
  }
}
