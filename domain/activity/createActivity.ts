import type { Activity, ActivityPoint } from '../../model/activity';
import { collapseWhitespace } from '../format/collapseWhitespace';
import { calculateSum } from '../math/statistics';
import { calculateCadence, isOnFoot } from './calculateCadence';
import {
  type Interval,
  isMoving,
  measureIntervals,
  sumDistances,
  sumDurations,
} from './measureIntervals';
import { hasPosition } from './position';
import type { Recording, Sample } from './Recording';
import { removePositionSpikes } from './removePositionSpikes';
import { sortSamples } from './sortSamples';
import { inferSport } from './sport';

/** The samples' times are scaled to the device's total time, unless that takes a larger factor. */
const MAX_TIME_SCALE = 1.25;
/** 108 km/h. */
const MAX_AVERAGE_SPEED_MPS = 30;
const DIRECTORY_AND_EXTENSIONS = /^.*[/\\]|(?:\.(?:fit|gpx|tcx|gz|xml))+$/gi;

/** A total of 0 means that the value was not measured. */
function keepPositive(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

/** Returns null for a time that implies an implausible speed, as when an app writes it in the wrong unit. */
function getPlausibleTotalTimeS({
  totalTimeS,
  totalDistanceM,
}: Recording): number | null {
  const minTimeS = (totalDistanceM ?? 0) / MAX_AVERAGE_SPEED_MPS;
  return totalTimeS !== null && totalTimeS > minTimeS ? totalTimeS : null;
}

/** Some planners give a route's points equal or consecutive timestamps. Those are not times. */
function measurePlausibleIntervals(samples: Sample[]): Interval[] {
  const intervals = measureIntervals(samples);
  const hasPlausibleTimes =
    sumDistances(intervals) <= sumDurations(intervals) * MAX_AVERAGE_SPEED_MPS;
  return hasPlausibleTimes
    ? intervals
    : measureIntervals(samples.map(sample => ({ ...sample, timeS: null })));
}

/**
 * Returns the moving time of each interval. A device's total includes standing
 * still unless it pauses automatically, so the closer of the two readings applies.
 */
function selectDurations(
  intervals: Interval[],
  totalTimeS: number | null,
  hasTimerEvents: boolean,
): number[] {
  const timerDurationsS = intervals.map(interval => interval.durationS);
  const movingDurationsS = intervals.map(interval =>
    isMoving(interval) ? interval.durationS : 0,
  );
  const movingTimeS = calculateSum(movingDurationsS);
  if (!totalTimeS) {
    // On a treadmill, the position stays the same throughout.
    return hasTimerEvents || movingTimeS === 0
      ? timerDurationsS
      : movingDurationsS;
  }
  const timerErrorS = Math.abs(calculateSum(timerDurationsS) - totalTimeS);
  return timerErrorS <= Math.abs(movingTimeS - totalTimeS)
    ? timerDurationsS
    : movingDurationsS;
}

function createPoints(
  intervals: Interval[],
  durationsS: number[],
  timeScale: number,
): ActivityPoint[] {
  let distanceM = 0;
  let tS = 0;
  return intervals.map((interval, index) => {
    const { sample } = interval;
    const isPositioned = hasPosition(sample);
    distanceM += interval.distanceM;
    tS += durationsS[index] * timeScale;
    return {
      lat: isPositioned ? sample.lat : null,
      lon: isPositioned ? sample.lon : null,
      eleM: sample.eleM,
      distanceM,
      tS,
      isAfterPause: interval.isPause,
      isStanding: !isMoving(interval),
    };
  });
}

/**
 * Measures `recording`, preferring the device's totals. Returns null when it has neither distance
 * nor time. Awaits `yieldIfExpired` between its passes over the samples.
 */
export async function createActivity(
  recording: Recording,
  fileName: string,
  yieldIfExpired: () => Promise<void>,
): Promise<Activity | null> {
  await yieldIfExpired();
  const samples = removePositionSpikes(sortSamples(recording.samples));
  await yieldIfExpired();
  const intervals = measurePlausibleIntervals(samples);
  await yieldIfExpired();
  const deviceTimeS = getPlausibleTotalTimeS(recording);
  const durationsS = selectDurations(
    intervals,
    deviceTimeS,
    recording.hasTimerEvents,
  );
  const sampledTimeS = calculateSum(durationsS);
  const totalTimeS = Math.round(deviceTimeS ?? sampledTimeS);
  const timeScale =
    totalTimeS < sampledTimeS * MAX_TIME_SCALE ? totalTimeS / sampledTimeS : 1;
  const points = createPoints(intervals, durationsS, timeScale);

  const movingTimeS = keepPositive(totalTimeS);
  const distanceM =
    keepPositive(recording.totalDistanceM) ??
    keepPositive(points.at(-1)?.distanceM ?? null);
  if (distanceM === null && movingTimeS === null) {
    return null;
  }

  await yieldIfExpired();
  const recordedName = collapseWhitespace(recording.name ?? '');
  const cadenceSpm = calculateCadence(intervals, recording);
  const sport =
    recording.declaredSport === 'unknown'
      ? inferSport(
          { name: recordedName, distanceM, movingTimeS, cadenceSpm },
          intervals,
        )
      : recording.declaredSport;
  const hasSteps =
    cadenceSpm !== null && (sport === 'run' || isOnFoot(cadenceSpm, intervals));
  const isPlanned =
    distanceM !== null && (recording.isPlanned || movingTimeS === null);
  const startS = samples.find(sample => sample.timeS !== null)?.timeS;
  return {
    name: recordedName || fileName.replace(DIRECTORY_AND_EXTENSIONS, ''),
    fileType: recording.fileType,
    isFromZip: false,
    sport,
    startedAt:
      startS && !isPlanned ? new Date(startS * 1000).toISOString() : null,
    distanceM,
    movingTimeS,
    cadenceSpm: hasSteps ? cadenceSpm : null,
    deviceAscentM: keepPositive(recording.totalAscentM),
    isPlanned,
    isTruncated: recording.isTruncated,
    points,
  };
}
