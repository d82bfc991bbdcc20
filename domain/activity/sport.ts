import type { Activity, Sport } from '../../model/activity';
import { type Interval, isMoving, sumDurations } from './measureIntervals';

/** In order of precedence. The numbers are Strava's activity codes. */
const SPORT_PATTERNS: { sport: Sport; pattern: RegExp }[] = [
  { sport: 'other', pattern: /\b(?:transition|motor)/ },
  { sport: 'run', pattern: /\b(?:run|running|jog|jogging|treadmill)\b|^9$/ },
  { sport: 'ride', pattern: /cycl|bik(?:e|ing)|\b(?:ride|mtb)\b|^1$/ },
  {
    sport: 'other',
    pattern:
      /\b(?:swim|walk|hik(?:e|ing)|rowing|ski\b|skiing|skat|kayak|paddl)|^(?:4|10)$/,
  },
];

/** 25 km/h. A runner exceeds it only in short sprints, and a cyclist on every descent. */
const SPRINT_SPEED_MPS = 7;
const MAX_RUN_SPRINT_FRACTION = 0.1;
/** Pedal cadence that is read as steps implies longer steps than a runner's. */
const MAX_STEP_LENGTH_M = 1.85;

/** Reads a sport from text such as `trail_running`, `VirtualRide` or `Morning Run`. */
export function parseSportName(name: string): Sport {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
  return (
    SPORT_PATTERNS.find(({ pattern }) => pattern.test(words))?.sport ??
    'unknown'
  );
}

export function hasCyclingSpeed(intervals: Interval[]): boolean {
  const movingIntervals = intervals.filter(isMoving);
  const sprintTimeS = sumDurations(
    movingIntervals.filter(
      ({ speedMps }) => (speedMps ?? 0) > SPRINT_SPEED_MPS,
    ),
  );
  return sprintTimeS > sumDurations(movingIntervals) * MAX_RUN_SPRINT_FRACTION;
}

/** Infers the sport of a file that declares none: by speed, then by name, then by step length. */
export function inferSport(
  {
    name,
    distanceM,
    movingTimeS,
    cadenceSpm,
  }: Pick<Activity, 'name' | 'distanceM' | 'movingTimeS' | 'cadenceSpm'>,
  intervals: Interval[],
): Sport {
  if (hasCyclingSpeed(intervals)) {
    return 'ride';
  }
  // A name that is only a number is not one of Strava's codes.
  const namedSport = parseSportName(name.replace(/\d/g, ' '));
  if (namedSport === 'run' || namedSport === 'ride') {
    return namedSport;
  }
  if (cadenceSpm === null || movingTimeS === null) {
    return 'unknown';
  }
  const stepCount = (cadenceSpm * movingTimeS) / 60;
  return (distanceM ?? 0) / stepCount > MAX_STEP_LENGTH_M ? 'ride' : 'run';
}
