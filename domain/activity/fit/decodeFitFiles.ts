import { Buffer } from 'buffer';
import FitParser, { FitEncoder, type ParsedFit } from 'fit-file-parser';
import { ActivityFileError } from '../ActivityFileError';
import { countContinuousRecords } from './countContinuousRecords';

const HEADER_SIZES_BYTES = [12, 14];
const DATA_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const SIGNATURE = '.FIT';
const CRC_SIZE_BYTES = 2;
/** What a storage fault leaves of a sector. It can decode as valid messages. */
const ZEROED_SECTOR = Buffer.alloc(512);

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
  // The cut or the damage can start inside the records of the last timestamp.
  const lastTimeMs = Number(continuousRecords.at(-1)?.timestamp);
  const completeRecords = continuousRecords.filter(
    record => Number(record.timestamp) !== lastTimeMs,
  );
  return {
    messages: { ...file.messages, records: completeRecords },
    isTruncated: true,
  };
}

/** `dataEnd` is the offset of the CRC according to the header, and can exceed `bytes`. */
async function decodeFile(bytes: Buffer, dataEnd: number): Promise<DecodedFit> {
  const content = bytes.subarray(0, dataEnd);
  const hasCrc = dataEnd + CRC_SIZE_BYTES <= bytes.length;
  if (
    hasCrc &&
    FitEncoder.calculateCRC(content) === bytes.readUInt16LE(dataEnd)
  ) {
    const messages = await parseMessages(content);
    return { messages, isTruncated: isUnsavedRecording(messages) };
  }
  const zeroedOffset = bytes.indexOf(ZEROED_SECTOR);
  const prefix =
    zeroedOffset === -1 ? content : content.subarray(0, zeroedOffset);
  const messages = await parseMessages(prefix);
  const isTruncated = prefix.length < dataEnd || isUnsavedRecording(messages);
  if (hasCrc && !isTruncated) {
    throw new ActivityFileError('damagedFile');
  }
  return keepContinuousPrefix({ messages, isTruncated });
}

/**
 * Decodes each of the FIT files chained in `bytes`. A device that loses power leaves a data
 * size of 0 in the header, and an interrupted copy leaves one that exceeds the file; both
 * are read to the last byte. Throws for damage whose offset is unknown.
 */
export async function decodeFitFiles(bytes: Uint8Array): Promise<DecodedFit[]> {
  const files: DecodedFit[] = [];
  let offset = 0;
  while (hasFitHeader(bytes.subarray(offset))) {
    const remaining = Buffer.from(
      bytes.buffer,
      bytes.byteOffset + offset,
      bytes.length - offset,
    );
    const dataSize = remaining.readUInt32LE(DATA_SIZE_OFFSET);
    const dataEnd = dataSize === 0 ? remaining.length : remaining[0] + dataSize;
    files.push(await decodeFile(remaining, dataEnd));
    offset += dataEnd + CRC_SIZE_BYTES;
  }
  return files;
}
