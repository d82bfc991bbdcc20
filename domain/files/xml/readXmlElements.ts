import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { decode } from 'html-entities';
import { Parser } from 'saxen';
import type { ReadableFile } from '../../../model/readableFile';
import { FileReadError } from '../FileReadError';
import { BYTES_PER_MB, MAX_XML_TOKEN_SIZE_MB } from '../importLimits';
import type { ProgressReporter } from '../progressReporter';
import { readFileChunks, readTextEncoding } from '../readFileChunks';

const CHUNK_SIZE_BYTES = 16 * 1024;
/** Bounds the memory of the open elements. No supported format nests a quarter as deep. */
const MAX_DEPTH = 64;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  /** The trimmed text after the last child. Empty until the element closes. */
  text: string;
  parent: XmlElement | null;
  /** The number of ancestors. */
  depth: number;
}

interface XmlVisitor {
  openElement(element: XmlElement): void;
  closeElement(element: XmlElement): void;
}

class MalformedXmlError extends Error {}

function decodeReferences(text: string): string {
  return text.includes('&') ? decode(text, { scope: 'strict' }) : text;
}

/**
 * Streams the elements of an XML document to `visitor`. `isTruncated` is true when the
 * end of the file or a syntax error stops the reading before the root element closes.
 */
export async function readXmlElements(
  file: ReadableFile,
  visitor: XmlVisitor,
  reportProgress: ProgressReporter,
): Promise<{ isTruncated: boolean }> {
  const decoder = new TextDecoder(await readTextEncoding(file));
  const parser = new Parser();
  let current: XmlElement | null = null;
  let text = '';
  let isRootClosed = false;
  let bytesSinceOpenTag = 0;

  parser.on('openTag', (name, getAttributes) => {
    const attributes = getAttributes() || {};
    for (const key in attributes) {
      attributes[key] = decodeReferences(attributes[key]);
    }
    current = {
      name: name.slice(name.indexOf(':') + 1),
      attributes,
      text: '',
      parent: current,
      depth: current ? current.depth + 1 : 0,
    };
    if (current.depth > MAX_DEPTH) {
      throw new MalformedXmlError(`depth exceeds ${MAX_DEPTH}`);
    }
    text = '';
    bytesSinceOpenTag = 0;
    visitor.openElement(current);
  });
  parser.on('text', part => {
    text += decodeReferences(part);
  });
  parser.on('cdata', part => {
    text += part;
  });
  parser.on('closeTag', () => {
    if (current) {
      current.text = text.trim();
      visitor.closeElement(current);
      current = current.parent;
    }
    text = '';
    isRootClosed = current === null;
  });
  parser.on('error', error => {
    throw new MalformedXmlError(error.message);
  });

  function writeChunk(chunk: Uint8Array): void {
    // The parser would read the zero bytes of a storage fault as text.
    const [markup, afterZeroByte] = decoder
      .decode(chunk, { stream: true })
      .split('\0', 2);
    parser.write(markup);
    if (afterZeroByte !== undefined) {
      throw new MalformedXmlError('chunk contains a zero byte');
    }
    bytesSinceOpenTag += chunk.length;
    if (bytesSinceOpenTag > MAX_XML_TOKEN_SIZE_MB * BYTES_PER_MB) {
      throw new FileReadError('tokenTooLarge');
    }
  }

  try {
    await readFileChunks(file, CHUNK_SIZE_BYTES, writeChunk, reportProgress);
  } catch (error) {
    if (!(error instanceof MalformedXmlError)) {
      throw error;
    }
  }
  return { isTruncated: !isRootClosed };
}
