import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { hasErrorCode } from '../../model/errors';
import type { ReadableFile } from '../../model/readableFile';
import { ArchiveBudget } from '../files/archive/ArchiveBudget';
import { openZip } from '../files/archive/openZip';
import { BYTES_PER_MB } from '../files/importLimits';
import {
  scaleProgress,
  type ProgressReporter,
} from '../files/progressReporter';
import { readFileRange } from '../files/readFileChunks';
import { findTableLayout } from './formats/findTableLayout';
import { readAppleXml } from './formats/readAppleXml';
import { isM3u, readM3u } from './formats/readM3u';
import { readSongLines } from './formats/readSongLines';
import { readSongTable } from './formats/readSongTable';
import { readSpotifyJson } from './formats/readSpotifyJson';
import type { LibraryEntry } from './LibraryEntry';
import {
  LibraryFileError,
  MAX_LIBRARY_FILE_SIZE_MB,
  MAX_XML_SIZE_MB,
} from './LibraryFileError';
import { readTextChunks } from './readTextChunks';

const HEAD_SIZE_BYTES = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const XML_START = /^<[?!a-z]/i;
const JSON_START = /^(?:\{\s*["}]|\[\s*[{\]])/;
/** An archive's other files include notes that would parse as a list of songs. */
const ARCHIVED_EXPORT_NAME = /\.(?:json|xml|csv|m3u8?)$/i;
/** The fraction of a file's progress that decoding or inflating takes. */
const DECODING_FRACTION = 0.5;

/** Returns the tracks of an export in file order. The format is recognized by content. Throws ApiError. */
export async function readLibraryFile(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  const head = await readHead(file);
  const maxSizeMb = XML_START.test(head)
    ? MAX_XML_SIZE_MB
    : MAX_LIBRARY_FILE_SIZE_MB;
  if (file.sizeBytes > maxSizeMb * BYTES_PER_MB) {
    throw new LibraryFileError('fileTooLarge');
  }
  if (!head.startsWith(ZIP_SIGNATURE)) {
    return readDocument(file, reportProgress);
  }
  const entries = await readArchive(file, reportProgress).catch(error => {
    throw hasErrorCode(error, 'cancelled')
      ? error
      : new LibraryFileError('unreadableArchive');
  });
  if (entries.length === 0) {
    throw new LibraryFileError('noSongsInArchive');
  }
  return entries;
}

async function readHead(file: ReadableFile): Promise<string> {
  if (file.sizeBytes === 0) {
    throw new LibraryFileError('emptyFile');
  }
  const bytes = await readFileRange(file, 0, HEAD_SIZE_BYTES);
  return legacyHookDecode(bytes).trimStart();
}

async function readDocument(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  const head = await readHead(file);
  if (XML_START.test(head)) {
    return readAppleXml(file, reportProgress);
  }
  const chunks: string[] = [];
  await readTextChunks(
    file,
    chunk => chunks.push(chunk),
    scaleProgress(reportProgress, 0, DECODING_FRACTION),
  );
  const text = chunks.join('');
  const reportParsing = scaleProgress(reportProgress, DECODING_FRACTION, 1);
  if (JSON_START.test(head)) {
    return readSpotifyJson(text, reportParsing);
  }
  if (isM3u(head)) {
    return readM3u(text, reportParsing);
  }
  const layout = findTableLayout(text);
  return layout
    ? readSongTable(text, layout, reportParsing)
    : readSongLines(text, reportParsing);
}

/** Unites the song lists in the zip that Spotify, Google Takeout or Exportify sends. */
async function readArchive(
  archive: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  const zipEntries = (await openZip(archive, new ArchiveBudget())).filter(
    ({ path }) => ARCHIVED_EXPORT_NAME.test(path),
  );
  const entryLists: LibraryEntry[][] = [];
  for (const [index, { expandFile }] of zipEntries.entries()) {
    const reportFile = scaleProgress(
      reportProgress,
      index / zipEntries.length,
      (index + 1) / zipEntries.length,
    );
    const file = await expandFile(
      scaleProgress(reportFile, 0, DECODING_FRACTION),
    );
    entryLists.push(
      await readDocument(
        file,
        scaleProgress(reportFile, DECODING_FRACTION, 1),
      ).catch(skipUnrelatedFile),
    );
  }
  return entryLists.flat();
}

/** Rethrows for a damaged file, because skipping it would import a part of the library without notice. */
function skipUnrelatedFile(error: unknown): LibraryEntry[] {
  if (error instanceof LibraryFileError && error.reason !== 'damagedFile') {
    return [];
  }
  throw error;
}
