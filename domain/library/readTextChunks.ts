import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { ReadableFile } from '../../model/readableFile';
import type { ProgressReporter } from '../files/progressReporter';
import { readFileChunks, readTextEncoding } from '../files/readFileChunks';
import { LibraryFileError } from './LibraryFileError';

const CHUNK_SIZE_BYTES = 16 * 1024;

/** Passes the text of `file` to `onText` in order, with LF line endings. A CRLF across two chunks gives two. */
export async function readTextChunks(
  file: ReadableFile,
  onText: (text: string) => void,
  reportProgress: ProgressReporter,
): Promise<void> {
  const encoding = await readTextEncoding(file);
  const decoder = new TextDecoder(encoding, {
    fatal: true,
  });

  function decodeChunk(chunk: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw new LibraryFileError('notUtf8Text');
    }
  }

  return readFileChunks(
    file,
    CHUNK_SIZE_BYTES,
    chunk => onText(decodeChunk(chunk).replace(/\r\n?/g, '\n')),
    reportProgress,
  );
}
