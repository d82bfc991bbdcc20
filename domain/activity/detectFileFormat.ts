import { Buffer } from 'buffer';
import type { ActivityFileType } from '../../model/activity';
import type { ReadableFile } from '../../model/readableFile';
import { readFileRange } from '../files/readFileChunks';
import { ActivityFileError } from './ActivityFileError';
import { hasFitHeader } from './fit/decodeFitFiles';

export type FileFormat = ActivityFileType | 'zip' | 'gzip';

/** Leaves room for a licence comment before the XML root element. */
const HEAD_SIZE_BYTES = 16 * 1024;
const ZIP_SIGNATURES = ['504b0304', '504b0506'];
const GZIP_SIGNATURE = '1f8b';
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
const XML_COMMENT = /<!--[\s\S]*?-->/g;
const XML_START_TAG = /<(?:[\w.-]+:)?(\w+)/;
const ERG_HEADING = /\[COURSE (?:HEADER|DATA)\]/i;

/** Recognizes the format by content, because pickers and mail apps change file names. */
export async function detectFileFormat(
  file: ReadableFile,
): Promise<FileFormat> {
  if (file.sizeBytes === 0) {
    throw new ActivityFileError('emptyFile');
  }
  const head = Buffer.from(await readFileRange(file, 0, HEAD_SIZE_BYTES));
  if (hasFitHeader(head)) {
    return 'fit';
  }
  if (ZIP_SIGNATURES.includes(head.toString('hex', 0, 4))) {
    return 'zip';
  }
  if (head.toString('hex', 0, 2) === GZIP_SIGNATURE) {
    return 'gzip';
  }
  if (UTF16_BYTE_ORDER_MARKS.includes(head.toString('hex', 0, 2))) {
    throw new ActivityFileError('utf16Text');
  }
  const rootName = XML_START_TAG.exec(
    head.toString().replace(XML_COMMENT, ''),
  )?.[1];
  if (rootName === 'gpx') {
    return 'gpx';
  }
  if (rootName === 'TrainingCenterDatabase') {
    return 'tcx';
  }
  if (rootName === 'workout_file' || ERG_HEADING.test(head.toString())) {
    throw new ActivityFileError('workoutFile');
  }
  throw new ActivityFileError(
    rootName?.toLowerCase() === 'html' ? 'webPage' : 'unknownType',
  );
}
