import type { ReadableFile } from '../../../model/readableFile';
import type { ProgressReporter } from '../../files/progressReporter';
import {
  readXmlElements,
  type XmlElement,
} from '../../files/xml/readXmlElements';
import { ActivityFileError } from '../ActivityFileError';
import {
  createRecording,
  createSample,
  type Recording,
  type Sample,
} from '../Recording';
import { parseSportName } from '../sport';
import { addLapTotals, createLap, type Lap } from './tcxLaps';
import { parseNumber, parseTime } from './xmlValues';

/** The elements whose children are a lap's totals. */
const LAP_CONTAINER_NAMES = ['Lap', 'Extensions', 'LX'];
/** A `Name` elsewhere is that of a device, an author or a course point. */
const NAMED_ELEMENTS = ['Activity', 'Course'];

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

/** Stores the value of a trackpoint's descendant in `sample`. The first of duplicated elements applies. */
function readPointValue(sample: Sample, { name, text }: XmlElement): void {
  switch (name) {
    case 'Time':
      sample.timeS ??= parseTime(text);
      break;
    case 'LatitudeDegrees':
      sample.lat ??= parseNumber(text);
      break;
    case 'LongitudeDegrees':
      sample.lon ??= parseNumber(text);
      break;
    case 'AltitudeMeters':
      sample.eleM ??= parseNumber(text);
      break;
    case 'DistanceMeters':
      sample.distanceM ??= parseNumber(text);
      break;
    case 'Cadence':
      sample.cadence ??= parseNumber(text);
      break;
    case 'RunCadence':
      sample.cadence = parseNumber(text) || sample.cadence;
      break;
  }
}

function readLapValue(lap: Lap, { name, text }: XmlElement): void {
  switch (name) {
    case 'TotalTimeSeconds':
      lap.timeS = parseNumber(text);
      break;
    case 'DistanceMeters':
      lap.distanceM = parseNumber(text);
      break;
    case 'Steps':
      lap.stepCount = parseNumber(text);
      break;
    case 'Cadence':
    case 'AvgRunCadence':
      lap.averageCadence ||= parseNumber(text);
      break;
  }
}

/** Returns the activities and courses of a TCX file. */
export async function readTcx(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<Recording[]> {
  let activity = createTcxActivity('');
  let lap = createLap();
  let sample: Sample | null = null;
  let isAfterPause = false;
  let hasWorkout = false;
  const activities = [activity];

  function openElement({ name, attributes }: XmlElement): void {
    switch (name) {
      case 'Trackpoint':
        sample = createSample(isAfterPause);
        isAfterPause = false;
        break;
      case 'Activity':
      case 'Course':
      case 'Transition':
        activity = createTcxActivity(attributes.Sport ?? name);
        activity.recording.isPlanned = name === 'Course';
        activities.push(activity);
        lap = createLap();
        break;
      case 'Workout':
        hasWorkout = true;
        break;
      case 'Lap':
        lap = createLap();
        activity.laps.push(lap);
        break;
      case 'Track':
        // Within a lap, the device starts a new track after each pause.
        isAfterPause = lap.samples.length > 0;
        break;
    }
  }

  function closeElement(element: XmlElement): void {
    const parentName = element.parent?.name ?? '';
    if (sample && element.name === 'Trackpoint') {
      activity.recording.samples.push(sample);
      lap.samples.push(sample);
      sample = null;
    } else if (sample) {
      readPointValue(sample, element);
    } else if (LAP_CONTAINER_NAMES.includes(parentName)) {
      readLapValue(lap, element);
    } else if (element.name === 'Name' && NAMED_ELEMENTS.includes(parentName)) {
      activity.recording.name ??= element.text;
    }
  }

  const { isTruncated } = await readXmlElements(
    file,
    { openElement, closeElement },
    reportProgress,
  );
  if (hasWorkout && activities.length === 1) {
    throw new ActivityFileError('workoutFile');
  }
  const recordings = activities.map(({ recording, laps }) =>
    addLapTotals(recording, laps),
  );
  if (isTruncated) {
    // A lap's totals precede its points, so they include the part that is cut off.
    recordings[recordings.length - 1] = { ...activity.recording, isTruncated };
  }
  return recordings;
}
