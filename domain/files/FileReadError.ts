import { ApiError, type ErrorCode } from '../../model/errors';
import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_EXPANDED_SIZE_MB,
  MAX_FILE_SIZE_MB,
  MAX_XML_TOKEN_SIZE_MB,
} from './importLimits';

export const READ_FAILURES = {
  readFailed: {
    code: 'invalid_request',
    message:
      'This file couldn’t be opened. Download it to this device and try again.',
  },
  damagedFile: {
    code: 'unsupported_media',
    message: 'This file is damaged or incomplete. Export it again.',
  },
  unreadableArchive: {
    code: 'unsupported_media',
    message:
      'This archive is damaged or has a password. Download it again, or unpack it and choose one file.',
  },
  tokenTooLarge: {
    code: 'payload_too_large',
    message: `This file has a block of text over ${MAX_XML_TOKEN_SIZE_MB} MB. Export it without notes or pictures.`,
  },
  entryTooLarge: {
    code: 'payload_too_large',
    message: `A file in this archive unpacks to over ${MAX_FILE_SIZE_MB} MB.`,
  },
  archiveTooLarge: {
    code: 'payload_too_large',
    message: `This archive unpacks to over ${MAX_EXPANDED_SIZE_MB} MB. Unpack it and choose one file.`,
  },
  tooManyEntries: {
    code: 'payload_too_large',
    message: `This archive has over ${MAX_ARCHIVE_ENTRY_COUNT} files. Unpack it and choose one file.`,
  },
  cancelled: { code: 'cancelled', message: 'Import cancelled.' },
} satisfies Record<string, { code: ErrorCode; message: string }>;

/** A failure of a reader that all imports share. `message` is written for the user. */
export class FileReadError extends ApiError {
  constructor(readonly reason: keyof typeof READ_FAILURES) {
    super(READ_FAILURES[reason].code, READ_FAILURES[reason].message);
    this.name = 'FileReadError';
  }
}
