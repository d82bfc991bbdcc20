import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { SaxesParser } from 'saxes';
import type { ReadableFile } from '../../../model/readableFile';
import type { ProgressReporter } from '../progressReporter';
import { readFileChunks } from '../readFileChunks';

const CHUNK_SIZE_BYTES = 16 * 1024;
/** Bounds the memory of the open elements. No supported format nests a quarter as deep. */
const MAX_DEPTH = 64;
/** Some exporters leave "&" unescaped in names and links. A reference can continue in the next chunk. */
const UNESCAPED_AMPERSAND = /&(?!(?:amp|lt|gt|quot|apos|#\w+);|[#\w]*$)/g;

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

/**
 * Streams the elements of a UTF-8 document to `visitor`. `isTruncated` is true when the
 * end of the file or a syntax error stops the reading before the root element closes.
 */
export async function readXmlElements(
  file: ReadableFile,
  visitor: XmlVisitor,
  reportProgress: ProgressReporter,
): Promise<{ isTruncated: boolean }> {
  const decoder = new TextDecoder();
  const parser = new SaxesParser({ xmlns: false, position: false });
  let current: XmlElement | null = null;
  let text = '';
  let isRootClosed = false;

  parser.on('opentag', ({ name, attributes }) => {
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
    visitor.openElement(current);
  });
  parser.on('text', part => {
    text += part;
  });
  parser.on('cdata', part => {
    // The parser resolves no reference in CDATA, so this reverts the escaping of writeChunk.
    text += part.replace(/&amp;/g, '&');
  });
  parser.on('closetag', () => {
    if (current) {
      current.text = text.trim();
      visitor.closeElement(current);
      current = current.parent;
    }
    text = '';
    isRootClosed = current === null;
  });
  parser.on('error', error => {
    // Whitespace before the declaration and padding after the root element are harmless.
    if (current) {
      throw new MalformedXmlError(error.message);
    }
  });

  function writeChunk(chunk: Uint8Array): void {
    if (!isRootClosed) {
      const markup = decoder.decode(chunk, { stream: true });
      parser.write(markup.replace(UNESCAPED_AMPERSAND, '&amp;'));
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
