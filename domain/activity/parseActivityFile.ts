import type { Activity } from '../../model/activity';
import type { ReadableFile } from '../../model/readableFile';
import { ArchiveBudget } from '../files/archive/ArchiveBudget';
import { expandGzip } from '../files/archive/expandGzip';
import { openZip } from '../files/archive/openZip';
import { FileReadError } from '../files/FileReadError';
import {
  BYTES_PER_MB,
  MAX_ARCHIVE_DEPTH,
  MAX_FILE_SIZE_MB,
} from '../files/importLimits';
import {
  createProgressReporter,
  type ImportOptions,
  type ProgressReporter,
  scaleProgress,
} from '../files/progressReporter';
import {
  ActivityFileError,
  type FailureReason,
  convertToActivityFileError,
  indicatesWorkoutFile,
} from './ActivityFileError';
import { createActivity } from './createActivity';
import { detectFileFormat } from './detectFileFormat';
import { readFit } from './fit/readFit';
import type { Recording } from './Recording';
import { readGpx } from './xml/readGpx';
import { readTcx } from './xml/readTcx';

/** The fraction of a compressed file's progress that expanding it takes. */
const EXPANSION_PROGRESS = 0.3;
/** The fraction of an uncompressed file's progress that precedes measuring. */
const DECODING_PROGRESS = 0.9;

/** The failures of zip entries that are not activity files, such as photos and tables. */
const UNRELATED_ENTRY_REASONS: FailureReason[] = [
  'unknownType',
  'webPage',
  'emptyFile',
];

interface ImportContext {
  budget: ArchiveBudget;
  /** The number of archives around the current file. */
  depth: number;
  reportProgress: ProgressReporter;
}

type RecordingReader = (
  file: ReadableFile,
  reportProgress: ProgressReporter,
) => Promise<Recording[]>;

async function readUncompressedFile(
  file: ReadableFile,
  readRecordings: RecordingReader,
  { reportProgress }: ImportContext,
): Promise<Activity[]> {
  const recordings = await readRecordings(
    file,
    scaleProgress(reportProgress, 0, DECODING_PROGRESS),
  );
  const activities: Activity[] = [];
  for (const recording of recordings) {
    const activity = await createActivity(recording, file.name, () =>
      reportProgress(DECODING_PROGRESS),
    );
    if (activity) {
      activities.push(activity);
    }
  }
  if (activities.length === 0) {
    throw new ActivityFileError(
      recordings.some(recording => recording.isTruncated)
        ? 'damagedFile'
        : 'noData',
    );
  }
  return activities;
}

async function readCompressedFile(
  expandFile: (reportProgress: ProgressReporter) => Promise<ReadableFile>,
  { budget, depth, reportProgress }: ImportContext,
): Promise<Activity[]> {
  if (depth === MAX_ARCHIVE_DEPTH) {
    throw new ActivityFileError('archiveTooDeep');
  }
  const file = await expandFile(
    scaleProgress(reportProgress, 0, EXPANSION_PROGRESS),
  );
  return readActivities(file, {
    budget,
    depth: depth + 1,
    reportProgress: scaleProgress(reportProgress, EXPANSION_PROGRESS, 1),
  }).catch(error => {
    throw indicatesWorkoutFile(error)
      ? new ActivityFileError('workoutInArchive')
      : error;
  });
}

/** Skips the entries that hold no readable activity, unless that leaves none. */
async function readZip(
  file: ReadableFile,
  context: ImportContext,
): Promise<Activity[]> {
  const entries = await openZip(file, context.budget);
  const activities: Activity[] = [];
  let firstEntryError: ActivityFileError | undefined;
  for (const [index, entry] of entries.entries()) {
    const reportProgress = scaleProgress(
      context.reportProgress,
      index / entries.length,
      (index + 1) / entries.length,
    );
    try {
      activities.push(
        ...(await readCompressedFile(entry.expandFile, {
          ...context,
          reportProgress,
        })),
      );
    } catch (error) {
      const entryError = convertToActivityFileError(error, 'damagedFile');
      if (entryError.code !== 'unsupported_media') {
        throw entryError;
      }
      if (!UNRELATED_ENTRY_REASONS.includes(entryError.reason)) {
        firstEntryError ??= entryError;
      }
    }
  }
  if (activities.length === 0) {
    throw firstEntryError ?? new ActivityFileError('noActivityInArchive');
  }
  return activities.map(activity => ({ ...activity, isFromZip: true }));
}

async function readActivities(
  file: ReadableFile,
  context: ImportContext,
): Promise<Activity[]> {
  switch (await detectFileFormat(file)) {
    case 'fit':
      return readUncompressedFile(file, readFit, context);
    case 'gpx':
      return readUncompressedFile(file, readGpx, context);
    case 'tcx':
      return readUncompressedFile(file, readTcx, context);
    case 'gzip':
      return readCompressedFile(
        reportProgress => expandGzip(file, context.budget, reportProgress),
        context,
      );
    case 'zip':
      return readZip(file, context);
  }
}

async function readRootFile(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<Activity[]> {
  try {
    await reportProgress(0);
    const activities = await readActivities(file, {
      budget: new ArchiveBudget(),
      depth: 0,
      reportProgress,
    });
    await reportProgress(1);
    return activities;
  } catch (error) {
    throw error instanceof FileReadError
      ? new ActivityFileError(error.reason)
      : error;
  }
}

/**
 * Reads the activities of a FIT, GPX, TCX, zip or gzip file, in file order.
 * Other sports, such as a triathlon's swim, are returned only when the file has
 * nothing else. Returns at least one activity, or throws an ActivityFileError.
 */
export async function parseActivityFile(
  file: ReadableFile,
  options: ImportOptions = {},
): Promise<Activity[]> {
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new ActivityFileError('fileTooLarge');
  }
  const activities = await readRootFile(file, createProgressReporter(options));
  const runsAndRides = activities.filter(
    activity => activity.sport !== 'other',
  );
  return runsAndRides.length > 0 ? runsAndRides : activities;
}
