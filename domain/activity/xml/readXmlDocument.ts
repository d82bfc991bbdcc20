/**
 * Points make up nearly all of a GPX or TCX file and hold only numbers and times.
 * Building a tree of them takes several times as long as reading those values in
 * place, so they are split off, and the XML parser gets the markup around them.
 */
import { Buffer } from 'buffer';
import { strFromU8 } from 'fflate';
import type { ReadableFile } from '../../../model/readableFile';
import { ActivityFileError } from '../ActivityFileError';
import { BYTES_PER_MB, MAX_XML_FRAGMENT_SIZE_MB } from '../importLimits';
import type { ProgressReporter } from '../progressReporter';
import { readFileChunks } from '../readFileChunks';
import { parseXmlFragment, type XmlElement } from './parseXmlFragment';

const CHUNK_SIZE_BYTES = 16 * 1024;

// A comment or CDATA section that is still open extends to the end of the text.
const COMMENT = '<!--[\\s\\S]*?(?:-->|$)';
const CDATA = '<!\\[CDATA\\[([\\s\\S]*?)(?:\\]\\]>|$)';
const PREFIX = '(?:[\\w.-]+:)?';
const POINT_START_TAG = `<(${PREFIX}(trkpt|rtept|wpt|Trackpoint|CoursePoint))(?:[\\s/][^<>]*)?>`;
const COMMENT_OR_CDATA = new RegExp(`${COMMENT}|${CDATA}`, 'g');
const NAME_END = /[\s>]/;
const ROOT_END_TAG = new RegExp(
  `</${PREFIX}(?:gpx|TrainingCenterDatabase)\\s*>`,
);

export interface XmlVisitor {
  /**
   * Receives the top-level elements of the markup between two points. An element
   * that contains points arrives with the children that precede its first point;
   * its later children follow as top-level elements.
   */
  visitElement(element: XmlElement): void;
  /** `name` has no prefix. `markup` is the start tag and content, without comments and CDATA delimiters. */
  visitPoint(name: string, markup: string): void;
}

export type ValueReader = (pointMarkup: string) => string | undefined;

/** The reader returns the text of the first element named one of `names`, at any depth and with any prefix. */
export function createElementReader(...names: string[]): ValueReader {
  const pattern = new RegExp(
    `<${PREFIX}(?:${names.join('|')})(?:\\s[^<>]*)?>([^<]*)`,
  );
  return markup => pattern.exec(markup)?.[1].trim();
}

export function createAttributeReader(name: string): ValueReader {
  const pattern = new RegExp(`\\s${name}\\s*=\\s*["']([^"']*)`);
  return markup => pattern.exec(markup)?.[1].trim();
}

function visitFragment(binaryText: string, visitor: XmlVisitor): void {
  if (binaryText.includes('<')) {
    const text = Buffer.from(binaryText, 'latin1').toString('utf8');
    parseXmlFragment(text).forEach(visitor.visitElement);
  }
}

function endsInCommentOrCdata(markup: string): boolean {
  return (
    markup.includes('<!') &&
    (markup.lastIndexOf('<!--') > markup.lastIndexOf('-->') ||
      markup.lastIndexOf('<![CDATA[') > markup.lastIndexOf(']]>'))
  );
}

/** Returns the index of the end tag of `qualifiedName`, or -1 when `text` does not reach it. */
function findEndTag(
  text: string,
  qualifiedName: string,
  contentStart: number,
): number {
  const tagStart = `</${qualifiedName}`;
  let index = text.indexOf(tagStart, contentStart);
  while (index !== -1) {
    const isWholeName = NAME_END.test(text.charAt(index + tagStart.length));
    if (isWholeName && !endsInCommentOrCdata(text.slice(contentStart, index))) {
      break;
    }
    index = text.indexOf(tagStart, index + 1);
  }
  return index;
}

/** Removes comments, and replaces each CDATA section with its escaped text. */
function resolveCommentsAndCdata(markup: string): string {
  return markup.replace(COMMENT_OR_CDATA, (_, cdataText: string = '') =>
    cdataText.replace(/</g, '&lt;'),
  );
}

/** Visits everything up to the end of the last complete point, and returns the rest. */
function visitCompletePoints(binaryText: string, visitor: XmlVisitor): string {
  const tokenPattern = new RegExp(
    `${POINT_START_TAG}|${COMMENT}|${CDATA}`,
    'g',
  );
  let visitedLength = 0;
  for (
    let match = tokenPattern.exec(binaryText);
    match;
    match = tokenPattern.exec(binaryText)
  ) {
    const qualifiedName = match[1];
    if (qualifiedName === undefined) {
      continue;
    }
    const contentStart = tokenPattern.lastIndex;
    const contentEnd = match[0].endsWith('/>')
      ? contentStart - '/>'.length
      : findEndTag(binaryText, qualifiedName, contentStart);
    if (contentEnd === -1) {
      break;
    }
    visitFragment(binaryText.slice(visitedLength, match.index), visitor);
    const markup = binaryText.slice(match.index, contentEnd);
    visitor.visitPoint(
      match[2],
      markup.includes('<!') ? resolveCommentsAndCdata(markup) : markup,
    );
    visitedLength = binaryText.indexOf('>', contentEnd) + 1;
    tokenPattern.lastIndex = visitedLength;
  }
  return binaryText.slice(visitedLength);
}

/** Passes a GPX or TCX document to `visitor` in document order, one chunk at a time. */
export async function readXmlDocument(
  file: ReadableFile,
  visitor: XmlVisitor,
  reportProgress: ProgressReporter,
): Promise<{ isTruncated: boolean }> {
  // One character for each byte, so that a chunk can end inside a UTF-8 sequence.
  let binaryText = '';

  function appendChunk(chunk: Uint8Array): void {
    binaryText = visitCompletePoints(
      binaryText + strFromU8(chunk, true),
      visitor,
    );
    if (binaryText.length > MAX_XML_FRAGMENT_SIZE_MB * BYTES_PER_MB) {
      throw new ActivityFileError('fragmentTooLarge');
    }
  }

  await readFileChunks(file, CHUNK_SIZE_BYTES, appendChunk, reportProgress);
  const rootEndIndex = binaryText.search(ROOT_END_TAG);
  if (rootEndIndex !== -1) {
    visitFragment(binaryText.slice(0, rootEndIndex), visitor);
  }
  return { isTruncated: rootEndIndex === -1 };
}
