import FitParser, { type ParsedFit } from 'fit-file-parser';
import { ActivityFileError } from '../ActivityFileError';

const HEADER_SIZES_BYTES = [12, 14];
const DATA_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const SIGNATURE = '.FIT';
const CRC_SIZE_BYTES = 2;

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

/** Decodes everything after the header as records, whatever data size the header states. */
function decodeRecords(bytes: Uint8Array): Promise<ParsedFit> {
  const { buffer } = new Uint8Array(bytes);
  const headerSize = bytes[0];
  new DataView(buffer).setUint32(
    DATA_SIZE_OFFSET,
    bytes.length - headerSize,
    true,
  );
  return new FitParser({ force: true, mode: 'list' }).parseAsync(buffer);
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
