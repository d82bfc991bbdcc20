import { ApiError, type ErrorCode } from '../../model/errors';
import { FileReadError, READ_FAILURES } from '../files/FileReadError';
import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_EXPANDED_SIZE_MB,
  MAX_FILE_SIZE_MB,
  MAX_FIT_SIZE_MB,
} from '../files/importLimits';
import { truncateText } from '../format/truncateText';

const MAX_QUOTED_LENGTH = 40;

/** Overrides the archive messages of READ_FAILURES with advice about activities. */
const FAILURES = {
  ...READ_FAILURES,
  unknownType: {
    code: 'unsupported_media',
    message:
      'This type of file isn’t supported. Choose a .fit, .gpx or .tcx file, or a zip of them.',
  },
  webPage: {
    code: 'unsupported_media',
    message:
      'This is a web page, not an activity. Sign in to the site, then download the file again.',
  },
  workoutFile: {
    code: 'unsupported_media',
    message: 'This is a planned workout, not a recording or a route.',
  },
  workoutInArchive: {
    code: 'unsupported_media',
    message:
      'This archive holds a planned workout. Unpack it and choose the workout file.',
  },
  waypointsOnly: {
    code: 'unsupported_media',
    message:
      'This file has only waypoints, with no path between them. Export it as a track or a route.',
  },
  utf16Text: {
    code: 'unsupported_media',
    message:
      'This file was saved as UTF-16 text. Export it again, or save it as UTF-8.',
  },
  emptyFile: {
    code: 'unsupported_media',
    message: 'This file is empty. Export it again.',
  },
  invalidValue: {
    code: 'unsupported_media',
    message: 'This file has a number or time that can’t be read:',
  },
  noData: {
    code: 'unsupported_media',
    message:
      'This file has no recorded distance or time. For an indoor workout, export the original .fit or a .tcx file.',
  },
  unreadableArchive: {
    code: 'unsupported_media',
    message:
      'This archive is damaged or has a password. Download it again, or unpack it and choose one activity.',
  },
  noActivityInArchive: {
    code: 'unsupported_media',
    message: 'This archive has no .fit, .gpx or .tcx file in it.',
  },
  fileTooLarge: {
    code: 'payload_too_large',
    message: `This file is over ${MAX_FILE_SIZE_MB} MB. Export the activity as a .fit file, which is much smaller.`,
  },
  fitTooLarge: {
    code: 'payload_too_large',
    message: `This .fit file is over ${MAX_FIT_SIZE_MB} MB. Choose a shorter recording.`,
  },
  entryTooLarge: {
    code: 'payload_too_large',
    message: `A file in this archive unpacks to over ${MAX_FILE_SIZE_MB} MB. Export one activity as a .fit file.`,
  },
  archiveTooLarge: {
    code: 'payload_too_large',
    message: `This archive unpacks to over ${MAX_EXPANDED_SIZE_MB} MB. Unpack it and choose one activity.`,
  },
  tooManyEntries: {
    code: 'payload_too_large',
    message: `This archive has over ${MAX_ARCHIVE_ENTRY_COUNT} files. Unpack it and choose one activity.`,
  },
  archiveTooDeep: {
    code: 'payload_too_large',
    message:
      'This file has too many archives inside one another. Unpack it and choose one activity.',
  },
} satisfies Record<string, { code: ErrorCode; message: string }>;

export type FailureReason = keyof typeof FAILURES;

/** A file that cannot be imported. `message` is written for the user. */
export class ActivityFileError extends ApiError {
  readonly reason: FailureReason;

  /** `invalidText` is content of the file, which the message quotes. */
  constructor(reason: FailureReason, invalidText?: string) {
    const { code, message } = FAILURES[reason];
    super(
      code,
      invalidText === undefined
        ? message
        : `${message} “${truncateText(invalidText, MAX_QUOTED_LENGTH)}”. Export it again.`,
    );
    this.name = 'ActivityFileError';
    this.reason = reason;
  }
}

/** Returns `error` if it is an ActivityFileError, and otherwise a new one with a FileReadError's reason or `fallbackReason`. */
export function convertToActivityFileError(
  error: unknown,
  fallbackReason: FailureReason,
): ActivityFileError {
  if (error instanceof FileReadError) {
    return new ActivityFileError(error.reason);
  }
  return error instanceof ActivityFileError
    ? error
    : new ActivityFileError(fallbackReason);
}

/** True when the workout import can read the file that caused `error`. */
export function indicatesWorkoutFile(error: unknown): boolean {
  return error instanceof ActivityFileError && error.reason === 'workoutFile';
}
