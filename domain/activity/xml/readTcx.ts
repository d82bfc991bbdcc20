import type { ReadableFile } from '../../../model/readableFile';
import type { ProgressReporter } from '../progressReporter';
import { createRecording, type Recording, type Sample } from '../Recording';
import { parseSportName } from '../sport';
import type { XmlElement } from './parseXmlFragment';
import { createElementReader, readXmlDocument } from './readXmlDocument';
import { addLapTotals, createLap, type Lap } from './tcxLaps';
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

interface TcxActivity {
  recording: Recording;
  laps: Lap[];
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
      const sample = readSample(markup, isAfterPause);
      activity.recording.samples.push(sample);
      lap.firstPointTimeS ??= sample.timeS;
      lap.lastPointTimeS = sample.timeS ?? lap.lastPointTimeS;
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
  const recordings = activities.map(({ recording, laps }) =>
    addLapTotals(recording, laps),
  );
  if (isTruncated) {
    // A lap's totals precede its points, so they include the part that is cut off.
    recordings[recordings.length - 1] = { ...activity.recording, isTruncated };
  }
  return recordings;
}
