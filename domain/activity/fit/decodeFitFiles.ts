import FitParser, { FitEncoder, type ParsedFit } from 'fit-file-parser';
import { ActivityFileError } from '../ActivityFileError';
import { countContinuousRecords } from './countContinuousRecords';

const HEADER_SIZES_BYTES = [12, 14];
const DATA_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const SIGNATURE = '.FIT';
const CRC_SIZE_BYTES = 2;

export interface DecodedFit {
  messages: ParsedFit;
  /** True when `messages` holds only the start of the file's content. */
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

/** `bytes` is a header and its data, without the CRC. */
async function parseMessages(bytes: Uint8Array): Promise<ParsedFit> {
  const { buffer } = new Uint8Array(bytes);
  // The parser reads nothing of an unfinished file unless its header states the actual size.
  new DataView(buffer).setUint32(
    DATA_SIZE_OFFSET,
    bytes.length - bytes[0],
    true,
  );
  try {
    return await new FitParser({ force: true }).parseAsync(buffer);
  } catch {
    throw new ActivityFileError('damagedFile');
  }
}

/** A device writes the session when it saves the activity. A course has none. */
function isUnsavedRecording({ records, sessions, course }: ParsedFit): boolean {
  return Boolean(records?.length) && !sessions?.length && !course;
}

/** Without a valid CRC, only the continuity of the records shows where damage starts. */
function keepContinuousPrefix(file: DecodedFit): DecodedFit {
  const { records = [] } = file.messages;
  const continuousRecords = records.slice(0, countContinuousRecords(records));
  if (!file.isTruncated && continuousRecords.length === records.length) {
    return file;
  }
  return {
    // The cut or the damage can start inside the last continuous record.
    messages: { ...file.messages, records: continuousRecords.slice(0, -1) },
    isTruncated: true,
  };
}

/**
 * Decodes each of the FIT files chained in `bytes`. A device that loses power leaves a data
 * size of 0 in the header, and an interrupted copy leaves one that exceeds the file; both
 * are read to the last byte. Throws for a finished file whose CRC does not match.
 */
export async function decodeFitFiles(bytes: Uint8Array): Promise<DecodedFit[]> {
  const files: DecodedFit[] = [];
  let remaining = bytes;
  while (hasFitHeader(remaining)) {
    const view = new DataView(remaining.buffer, remaining.byteOffset);
    const dataSize = view.getUint32(DATA_SIZE_OFFSET, true);
    const dataEnd = dataSize === 0 ? remaining.length : remaining[0] + dataSize;
    const content = remaining.subarray(0, dataEnd);
    const messages = await parseMessages(content);
    const isTruncated =
      dataEnd > remaining.length || isUnsavedRecording(messages);
    const hasCrc = dataEnd + CRC_SIZE_BYTES <= remaining.length;
    const isVerified =
      hasCrc &&
      FitEncoder.calculateCRC(content) === view.getUint16(dataEnd, true);
    if (hasCrc && !isVerified && !isTruncated) {
      throw new ActivityFileError('damagedFile');
    }
    const file = { messages, isTruncated };
    files.push(isVerified ? file : keepContinuousPrefix(file));
    remaining = remaining.subarray(dataEnd + CRC_SIZE_BYTES);
  }
  return files;
}
