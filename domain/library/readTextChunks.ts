import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { ReadableFile } from '../../model/readableFile';
import type { ProgressReporter } from '../activity/progressReporter';
import { readFileChunks } from '../activity/readFileChunks';
import { LibraryFileError } from './LibraryFileError';

const CHUNK_SIZE_BYTES = 16 * 1024;

/** Passes the text of `file` to `onText` in order, with LF line endings. A CRLF across two chunks gives two. */
export function readTextChunks(
  file: ReadableFile,
  onText: (text: string) => void,
  reportProgress: ProgressReporter,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });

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
