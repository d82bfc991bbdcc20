import type { ReadableFile } from '../../../model/readableFile';
import { calculateSum } from '../../math/statistics';
import type { ProgressReporter } from '../progressReporter';
import { createRecording, type Recording, type Sample } from '../Recording';
import { parseSportName } from '../sport';
import type { XmlElement } from './parseXmlFragment';
import { createElementReader, readXmlDocument } from './readXmlDocument';
import { parseNumber, parseTime } from './xmlValues';

const readTime = createElementReader('Time');
const readLat = createElementReader('LatitudeDegrees');
const readLon = createElementReader('LongitudeDegrees');
const readElevation = createElementReader('AltitudeMeters');
const readDistance = createElementReader('DistanceMeters');
const readCadence = createElementReader('Cadence');
const readRunCadence = createElementReader('RunCadence');

/** The elements on the path from the root to a track or to a lap's totals. */
const CONTAINER_NAMES = [
  'TrainingCenterDatabase',
  'Activities',
  'MultiSportSession',
  'FirstSport',
  'NextSport',
  'Transition',
  'Activity',
  'Courses',
  'Course',
  'Lap',
  'Track',
  'Extensions',
  'LX',
];

interface Lap {
  timeS: number | null;
  distanceM: number | null;
  stepCount: number | null;
  averageCadence: number | null;
  trackCount: number;
}

interface TcxActivity {
  recording: Recording;
  laps: Lap[];
}

function createLap(): Lap {
  return {
    timeS: null,
    distanceM: null,
    stepCount: null,
    averageCadence: null,
    trackCount: 0,
  };
}

function createTcxActivity(sportName: string): TcxActivity {
  return {
    recording: {
      ...createRecording('tcx'),
      declaredSport: parseSportName(sportName),
    },
    laps: [],
  };
}

function readSample(markup: string, isAfterPause: boolean): Sample {
  return {
    timeS: parseTime(readTime(markup)),
    lat: parseNumber(readLat(markup)),
    lon: parseNumber(readLon(markup)),
    eleM: parseNumber(readElevation(markup)),
    distanceM: parseNumber(readDistance(markup)),
    cadence:
      parseNumber(readRunCadence(markup)) || parseNumber(readCadence(markup)),
    isAfterPause,
  };
}

/** Returns null unless every lap has a value. */
function sumLapValues(values: (number | null)[]): number | null {
  return values.every(value => value !== null) ? calculateSum(values) : null;
}

/** Weights each lap that has a cadence by its time. */
function calculateAverageCadence(laps: Lap[]): number | null {
  let weightedSum = 0;
  let totalTimeS = 0;
  for (const { averageCadence, timeS } of laps) {
    if (averageCadence && timeS) {
      weightedSum += averageCadence * timeS;
      totalTimeS += timeS;
    }
  }
  return totalTimeS > 0 ? weightedSum / totalTimeS : null;
}

function addLapTotals({ recording, laps }: TcxActivity): Recording {
  return {
    ...recording,
    totalTimeS: sumLapValues(laps.map(lap => lap.timeS)),
    totalDistanceM: sumLapValues(laps.map(lap => lap.distanceM)),
    totalStepCount: sumLapValues(laps.map(lap => lap.stepCount)),
    averageCadence: calculateAverageCadence(laps),
  };
}

/** Returns the activities and courses of a TCX file. */
export async function readTcx(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<Recording[]> {
  let activity = createTcxActivity('');
  let lap = createLap();
  let isAfterPause = false;
  const activities = [activity];

  function visitPoint(name: string, markup: string): void {
    if (name === 'Trackpoint') {
      activity.recording.samples.push(readSample(markup, isAfterPause));
      isAfterPause = false;
    }
  }

  function visitElement(element: XmlElement): void {
    switch (element.name) {
      case 'Activity':
      case 'Course':
      case 'Transition':
        activity = createTcxActivity(element.attributes.Sport ?? element.name);
        activities.push(activity);
        lap = createLap();
        break;
      case 'Lap':
        lap = createLap();
        activity.laps.push(lap);
        break;
      case 'Track':
        // Within a lap, the device starts a new track after each pause.
        isAfterPause = lap.trackCount > 0;
        lap.trackCount += 1;
        break;
      case 'TotalTimeSeconds':
        lap.timeS = parseNumber(element.text);
        break;
      case 'DistanceMeters':
        lap.distanceM = parseNumber(element.text);
        break;
      case 'Steps':
        lap.stepCount = parseNumber(element.text);
        break;
      case 'Cadence':
      case 'AvgRunCadence':
        lap.averageCadence ||= parseNumber(element.text);
        break;
      case 'Name':
        activity.recording.name ??= element.text;
        break;
    }
    if (CONTAINER_NAMES.includes(element.name)) {
      element.children.forEach(visitElement);
    }
  }

  const { isTruncated } = await readXmlDocument(
    file,
    { visitElement, visitPoint },
    reportProgress,
  );
  const recordings = activities.map(addLapTotals);
  if (isTruncated) {
    // A lap's totals precede its points, so they include the part that is cut off.
    recordings[recordings.length - 1] = { ...activity.recording, isTruncated };
  }
  return recordings;
}
