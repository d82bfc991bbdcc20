import { ApiError } from '../../../model/errors';
import { MAX_SEGMENT_COUNT } from '../../../model/segment';
import { MAX_REPEAT_COUNT } from '../../../model/workout';
import { truncateText } from '../../format/truncateText';

/** A plan of 48 workouts takes under 0.1 MB. */
export const MAX_WORKOUT_FILE_SIZE_MB = 2;
const MAX_DETAIL_LENGTH = 40;

const MESSAGES = {
  emptyFile: 'This file is empty. Export it again.',
  fileTooLarge: `This file is over ${MAX_WORKOUT_FILE_SIZE_MB} MB, which is too big for a planned workout.`,
  unknownType:
    'This isn’t a workout file. Choose a .fit, .tcx, .zwo, .mrc or .erg file, and unpack a zip first.',
  notPlanned:
    'This is a recording or a route, not a planned workout. Open it with Import run or Import ride.',
  damagedFile: 'This file is damaged or incomplete. Export it again.',
  noSteps: 'This file has no workout steps.',
  otherSport: 'This workout is neither a run nor a ride.',
  tooManySteps: `A workout can have up to ${MAX_REPEAT_COUNT} repeats in a group, and ${MAX_SEGMENT_COUNT} sections in all.`,
  notInMinutes:
    'This file has no “MINUTES PERCENT” or “MINUTES WATTS” line in its header.',
  invalidValue: 'This file has a value that Instep can’t use:',
  unknownStep: 'This file has a kind of step that Instep doesn’t know:',
};

type FailureReason = keyof typeof MESSAGES;

/** A workout file that cannot be imported. `message` is written for the user, and quotes `detail`. */
export class WorkoutFileError extends ApiError {
  constructor(
    readonly reason: FailureReason,
    detail?: string,
  ) {
    super(
      'unsupported_media',
      detail === undefined
        ? MESSAGES[reason]
        : `${MESSAGES[reason]} ${truncateText(detail, MAX_DETAIL_LENGTH)}`,
    );
    this.name = 'WorkoutFileError';
  }
}
