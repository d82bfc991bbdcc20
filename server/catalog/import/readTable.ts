import { pipeline, type Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { findHeader, type HeaderOptions, type TableHeader } from './findHeader';

/** Bounds memory. The first batch is also the sample from which units and scales are detected. */
const BATCH_RECORD_COUNT = 1000;
const HEADER_SEARCH_LENGTH = 32_768;
/** Stops an unclosed quote from buffering the rest of the file. */
const MAX_RECORD_BYTES = 1_000_000;

export interface TableOptions extends HeaderOptions {
  /** A WHATWG encoding label. The default is utf-8. */
  encoding?: string;
}

export interface Table {
  header: TableHeader;
  /** The records after the header, empty ones included. */
  batches: AsyncIterable<string[][]>;
}

export async function readTable(
  bytes: Readable,
  options: TableOptions,
): Promise<Table> {
  const chunks = decodeText(bytes, options.encoding ?? 'utf-8');
  const start = await readStart(chunks);
  const header = findHeader(start, options);

  async function* readBody(): AsyncGenerator<string> {
    // The empty lines keep the parser's line numbers equal to the file's.
    yield '\n'.repeat(header.lineNumber) + start.slice(header.endIndex);
    yield* chunks;
  }
  // An error destroys the parser, so it reaches the consumer of `batches`.
  const records = pipeline(
    readBody(),
    parse({
      delimiter: header.separator,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: header.lineNumber + 1,
      max_record_size: MAX_RECORD_BYTES,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
    }),
    () => {},
  );
  return { header, batches: groupIntoBatches(records) };
}

async function* decodeText(
  bytes: Readable,
  encoding: string,
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const chunk of bytes) {
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? new Error(
          `The file is not ${encoding} text. Pass its encoding, such as --encoding windows-1252 or --encoding utf-16le, or save it as CSV UTF-8.`,
        )
      : error;
  }
}

async function readStart(chunks: AsyncIterator<string>): Promise<string> {
  let text = '';
  while (text.length < HEADER_SEARCH_LENGTH) {
    const { done, value } = await chunks.next();
    if (done) {
      break;
    }
    text += value;
  }
  return text;
}

async function* groupIntoBatches(
  records: AsyncIterable<string[]>,
): AsyncGenerator<string[][]> {
  let batch: string[][] = [];
  for await (const record of records) {
    batch.push(record);
    if (batch.length === BATCH_RECORD_COUNT) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}
