import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { ReadableFile } from '../../../model/readableFile';
import { MAX_SEGMENT_COUNT } from '../../../model/segment';
import { readFileRange } from '../../files/readFileChunks';
import { countSections } from '../sections';
import type { FileWorkout } from './FileWorkout';
import { readErgWorkout } from './readErgWorkout';
import { readFitWorkout } from './readFitWorkout';
import { readTcxWorkouts } from './readTcxWorkouts';
import { readZwoWorkout } from './readZwoWorkout';
import { MAX_WORKOUT_FILE_SIZE_MB, WorkoutFileError } from './WorkoutFileError';
import { parseWorkoutXml } from './workoutXml';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns at least one workout, each with at least one step, or throws an ApiError for the user. */
export async function parseWorkoutFile(
  file: ReadableFile,
): Promise<FileWorkout[]> {
  if (file.sizeBytes === 0) {
    throw new WorkoutFileError('emptyFile');
  }
  if (file.sizeBytes > MAX_WORKOUT_FILE_SIZE_MB * BYTES_PER_MEGABYTE) {
    throw new WorkoutFileError('fileTooLarge');
  }
  const bytes = await readFileRange(file, 0, file.sizeBytes);
  const workouts = (await readWorkouts(bytes))
    .map(removeEmptySteps)
    .filter(({ blocks }) => blocks.length > 0);
  if (workouts.length === 0) {
    throw new WorkoutFileError('noSteps');
  }
  if (
    workouts.some(({ blocks }) => countSections(blocks) > MAX_SEGMENT_COUNT)
  ) {
    throw new WorkoutFileError('tooManySteps');
  }
  return workouts;
}

/** Recognizes the format by content, because pickers and mail apps change file names. */
async function readWorkouts(bytes: Uint8Array): Promise<FileWorkout[]> {
  if (String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT') {
    return [readFitWorkout(bytes)];
  }
  const text = legacyHookDecode(bytes, 'utf-8').trim();
  if (/<(?:\w+:)?workout_file\b/i.test(text)) {
    return [readZwoWorkout(await parseWorkoutXml(text))];
  }
  if (/<(?:\w+:)?TrainingCenterDatabase\b/i.test(text)) {
    return readTcxWorkouts(await parseWorkoutXml(text));
  }
  if (/\[COURSE (?:HEADER|DATA)\]/i.test(text)) {
    return [readErgWorkout(text)];
  }
  throw new WorkoutFileError(
    /<gpx\b/.test(text) ? 'notPlanned' : 'unknownType',
  );
}

function removeEmptySteps(workout: FileWorkout): FileWorkout {
  const blocks = workout.blocks.map(({ repeatCount, sections }) => ({
    repeatCount,
    sections: sections.filter(
      ({ durationS, distanceM }) => durationS !== 0 && distanceM !== 0,
    ),
  }));
  return {
    ...workout,
    blocks: blocks.filter(({ sections }) => sections.length > 0),
  };
}
