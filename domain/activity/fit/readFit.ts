import type { ParsedFit } from 'fit-file-parser';
import type { Sport } from '../../../model/activity';
import type { ReadableFile } from '../../../model/readableFile';
import { BYTES_PER_MB, MAX_FIT_SIZE_MB } from '../../files/importLimits';
import type { ProgressReporter } from '../../files/progressReporter';
import { readFileRange } from '../../files/readFileChunks';
import { waitForTimeout } from '../../waitForTimeout';
import { ActivityFileError } from '../ActivityFileError';
import { createRecording, type Recording, type Sample } from '../Recording';
import { parseSportName } from '../sport';
import { type DecodedFit, decodeFitFiles } from './decodeFitFiles';
import { readFitSamples, convertToEpochSeconds } from './readFitSamples';

type FitSession = NonNullable<ParsedFit['sessions']>[number];

const UNSPECIFIC_SPORTS = ['generic', 'all', 'multisport'];
/** Decoding a larger file blocks the thread noticeably, so it waits RENDER_DELAY_MS for the screen to render. */
const MAX_IMMEDIATE_SIZE_BYTES = 128 * 1024;
const RENDER_DELAY_MS = 50;

function readSport({
  sport = 'generic',
  sub_sport: subSport,
}: Pick<FitSession, 'sport' | 'sub_sport'> = {}): Sport {
  const parsedSport = parseSportName(`${sport} ${subSport ?? ''}`);
  return parsedSport === 'unknown' && !UNSPECIFIC_SPORTS.includes(String(sport))
    ? 'other'
    : parsedSport;
}

function getStartS(session: FitSession): number {
  return convertToEpochSeconds(session.start_time) ?? 0;
}

/** Some apps write the same session twice. */
function isFirstCopy(
  session: FitSession,
  index: number,
  sessions: FitSession[],
): boolean {
  return (
    index ===
    sessions.findIndex(
      other =>
        getStartS(other) === getStartS(session) &&
        other.total_timer_time === session.total_timer_time,
    )
  );
}

/** Selects by time, because session messages can precede or follow their records. */
function selectSessionSamples(
  samples: Sample[],
  sessions: FitSession[],
  index: number,
): Sample[] {
  const startS = index === 0 ? -Infinity : getStartS(sessions[index]);
  const endS =
    index === sessions.length - 1 ? Infinity : getStartS(sessions[index + 1]);
  return samples.filter(sample => {
    const timeS = sample.timeS ?? 0;
    return timeS >= startS && timeS < endS;
  });
}

/** The parser overwrites a native field with a developer field of the same name, whose unit can differ. */
function removeDeveloperFields({
  field_descriptions: descriptions = [],
  records = [],
  sessions = [],
}: ParsedFit): void {
  const names = new Set(descriptions.flatMap(field => field.field_name ?? []));
  for (const message of [...records, ...sessions]) {
    names.forEach(name => Reflect.deleteProperty(message, name));
  }
}

function readTotals(session: FitSession): Partial<Recording> {
  return {
    totalDistanceM: session.total_distance ?? null,
    totalTimeS: session.total_timer_time ?? null,
    totalAscentM: session.total_ascent ?? null,
    averageCadence: session.avg_cadence ?? null,
  };
}

function readRecordings({ messages, isTruncated }: DecodedFit): Recording[] {
  removeDeveloperFields(messages);
  const { records = [], events = [], sessions = [], course } = messages;
  if (
    messages.messages?.workout_step &&
    records.length + sessions.length === 0
  ) {
    throw new ActivityFileError(isTruncated ? 'damagedFile' : 'workoutFile');
  }
  const timerEvents = events.filter(({ event }) => event === 'timer');
  const recording: Recording = {
    ...createRecording('fit'),
    name: course?.name ?? null,
    declaredSport: readSport(
      course ?? messages.sports?.[0] ?? messages.laps?.[0],
    ),
    samples: readFitSamples(records, timerEvents),
    hasTimerEvents: timerEvents.length > 0,
    isPlanned: course !== undefined && sessions.length === 0,
    isTruncated,
  };
  if (sessions.length === 0) {
    return [recording];
  }
  // A multisport session beside others only repeats their totals.
  const sortedSessions = sessions
    .filter(session => session.sport !== 'multisport' || sessions.length === 1)
    .filter(isFirstCopy)
    .sort((first, second) => getStartS(first) - getStartS(second));
  return sortedSessions.map((session, index) => ({
    ...recording,
    declaredSport:
      session.sport === undefined
        ? recording.declaredSport
        : readSport(session),
    samples: selectSessionSamples(recording.samples, sortedSessions, index),
    // A session can precede its records, so its totals include the part that is cut off.
    ...(isTruncated ? {} : readTotals(session)),
  }));
}

/** Returns one recording for each session, or for each chained file that has no session. */
export async function readFit(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<Recording[]> {
  if (file.sizeBytes > MAX_FIT_SIZE_MB * BYTES_PER_MB) {
    throw new ActivityFileError('fitTooLarge');
  }
  const bytes = await readFileRange(file, 0, file.sizeBytes);
  if (bytes.length > MAX_IMMEDIATE_SIZE_BYTES) {
    await waitForTimeout(RENDER_DELAY_MS);
    await reportProgress(0);
  }
  return (await decodeFitFiles(bytes)).flatMap(readRecordings);
}
