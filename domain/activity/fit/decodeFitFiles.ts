import { Buffer } from 'buffer';
import FitParser, { type ParsedFit } from 'fit-file-parser';
import { ActivityFileError } from '../ActivityFileError';

const HEADER_SIZES_BYTES = [12, 14];
const DATA_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const SIGNATURE = '.FIT';
const CRC_SIZE_BYTES = 2;
/** The names of the measurements that are read from records and sessions. */
const NATIVE_FIELD_NAME =
  /^(?:avg_|enhanced_|total_)?(?:altitude|ascent|cadence|distance|timer_time)$/;

export interface DecodedFit {
  messages: ParsedFit;
  isTruncated: boolean;
}

export function hasFitHeader(bytes: Uint8Array): boolean {
  const signature = bytes.subarray(
    SIGNATURE_OFFSET,
    SIGNATURE_OFFSET + SIGNATURE.length,
  );
  return (
    HEADER_SIZES_BYTES.includes(bytes[0]) &&
    bytes.length >= bytes[0] &&
    String.fromCharCode(...signature) === SIGNATURE
  );
}

/** Changes the first letter of each occurrence of `name`. */
function renameField(bytes: Buffer, name: string): void {
  let index = bytes.indexOf(name);
  while (index !== -1) {
    bytes.write('_', index);
    index = bytes.indexOf(name, index);
  }
}

/** Decodes everything after the header as records, whatever data size the header states. */
async function decodeRecords(bytes: Uint8Array): Promise<ParsedFit> {
  const { buffer } = new Uint8Array(bytes);
  const headerSize = bytes[0];
  new DataView(buffer).setUint32(
    DATA_SIZE_OFFSET,
    bytes.length - headerSize,
    true,
  );
  const parser = new FitParser({ force: true, mode: 'list' });
  const messages = await parser.parseAsync(buffer);

  // The parser replaces a native field with a developer field of the same name, whose unit can differ.
  const conflictingNames = (messages.field_descriptions ?? [])
    .map(description => description.field_name ?? '')
    .filter(name => NATIVE_FIELD_NAME.test(name));
  if (conflictingNames.length === 0) {
    return messages;
  }
  new Set(conflictingNames).forEach(name =>
    renameField(Buffer.from(buffer), name),
  );
  return parser.parseAsync(buffer);
}

/** Keeps the records that precede the first corrupt one. */
async function decodeValidPrefix(bytes: Uint8Array): Promise<DecodedFit> {
  try {
    return { messages: await decodeRecords(bytes), isTruncated: false };
  } catch (error) {
    if (error instanceof Error && 'byteOffset' in error) {
      const prefix = bytes.subarray(0, Number(error.byteOffset));
      return { messages: await decodeRecords(prefix), isTruncated: true };
    }
    throw new ActivityFileError('damagedFile');
  }
}

/**
 * Decodes each of the FIT files chained in `bytes`. A device that loses power
 * leaves a data size of 0 in the header, and an interrupted copy leaves one that
 * exceeds the file; both are read to the last byte.
 */
export async function decodeFitFiles(bytes: Uint8Array): Promise<DecodedFit[]> {
  const files: DecodedFit[] = [];
  let remaining = bytes;
  while (hasFitHeader(remaining)) {
    const headerSize = remaining[0];
    const dataSize = new DataView(
      remaining.buffer,
      remaining.byteOffset,
    ).getUint32(DATA_SIZE_OFFSET, true);
    const dataEnd = dataSize === 0 ? remaining.length : headerSize + dataSize;
    const { messages, isTruncated } = await decodeValidPrefix(
      remaining.subarray(0, dataEnd),
    );
    files.push({
      messages,
      isTruncated: isTruncated || dataEnd > remaining.length,
    });
    remaining = remaining.subarray(dataEnd + CRC_SIZE_BYTES);
  }
  return files;
}
