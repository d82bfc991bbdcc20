import { Buffer } from 'buffer';
import type { ReadableFile } from '../../../model/readableFile';
import { ActivityFileError } from '../ActivityFileError';
import { BYTES_PER_MB, MAX_XML_FRAGMENT_SIZE_MB } from '../importLimits';
import type { ProgressReporter } from '../progressReporter';
import { readFileChunks } from '../readFileChunks';

const CHUNK_SIZE_BYTES = 16 * 1024;
const TAG_START_BYTE = '<'.charCodeAt(0);
const MAX_TAG_NAME_LENGTH = 64;
const REPEATED_ELEMENT =
  /^<(?:[\w.-]+:)?(?:trkpt|rtept|wpt|Trackpoint|CoursePoint|Lap)[\s>/]/;
const ROOT_END_TAG = /<\/(?:[\w.-]+:)?(?:gpx|TrainingCenterDatabase)\s*>/;
const UNPARSED_SECTIONS = [
  { start: '<!--', end: '-->' },
  { start: '<![CDATA[', end: ']]>' },
];

/** Returns the start of the comment or CDATA section that contains `index`, or else `index`. */
function skipUnparsedSection(text: string, index: number): number {
  for (const { start, end } of UNPARSED_SECTIONS) {
    const startIndex = text.lastIndexOf(start, index);
    if (startIndex !== -1 && startIndex > text.lastIndexOf(end, index)) {
      return startIndex;
    }
  }
  return index;
}

/** Returns the index of the last point or lap that starts in `text`, or 0. */
function findSplitIndex(text: string): number {
  let index = text.lastIndexOf('<');
  while (index > 0) {
    if (REPEATED_ELEMENT.test(text.slice(index, index + MAX_TAG_NAME_LENGTH))) {
      const sectionIndex = skipUnparsedSection(text, index);
      if (sectionIndex === index) {
        return index;
      }
      index = sectionIndex;
    }
    index = text.lastIndexOf('<', index - 1);
  }
  return 0;
}

/**
 * Passes a GPX or TCX document to `onFragment` in consecutive fragments that are
 * split only between points. A truncated document loses its last point.
 */
export async function readXmlFragments(
  file: ReadableFile,
  onFragment: (fragment: string) => void,
  reportProgress: ProgressReporter,
): Promise<{ isTruncated: boolean }> {
  let pendingBytes = Buffer.alloc(0);
  let pendingText = '';

  function appendChunk(chunk: Uint8Array): void {
    const bytes = Buffer.concat([pendingBytes, chunk]);
    // Decoding stops before a "<", which is never part of a multi-byte character.
    const decodeEnd = Math.max(0, bytes.lastIndexOf(TAG_START_BYTE));
    const text = pendingText + bytes.toString('utf8', 0, decodeEnd);
    const splitIndex = findSplitIndex(text);
    pendingBytes = bytes.slice(decodeEnd);
    pendingText = text.slice(splitIndex);
    if (
      pendingBytes.length + pendingText.length >
      MAX_XML_FRAGMENT_SIZE_MB * BYTES_PER_MB
    ) {
      throw new ActivityFileError('fragmentTooLarge');
    }
    onFragment(text.slice(0, splitIndex));
  }

  await readFileChunks(file, CHUNK_SIZE_BYTES, appendChunk, reportProgress);
  const lastFragment = pendingText + pendingBytes.toString();
  const rootEndIndex = lastFragment.search(ROOT_END_TAG);
  if (rootEndIndex !== -1) {
    onFragment(lastFragment.slice(0, rootEndIndex));
  }
  return { isTruncated: rootEndIndex === -1 };
}
