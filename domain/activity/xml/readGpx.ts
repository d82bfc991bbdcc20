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
import { parseNumber, parseTime } from './xmlValues';

/** A track that starts within this time of the previous one continues it. */
const MAX_TRACK_GAP_S = 30 * 60;
/** How far a device's sampling interval can be from a whole number of seconds. */
const MAX_SAMPLING_JITTER_S = 0.1;

/** Stores the value of a point's descendant in `sample`. The first of duplicated elements applies. */
function readPointValue(sample: Sample, { name, text }: XmlElement): void {
  switch (name) {
    case 'time':
      sample.timeS ??= parseTime(text);
      break;
    case 'ele':
      sample.eleM ??= parseNumber(text);
      break;
    case 'cad':
    case 'cadence':
    case 'Cadence':
    case 'RunCadence':
      sample.cadence ??= parseNumber(text);
      break;
  }
}

function isContinuation(previous: Recording, next: Recording): boolean {
  const endS = previous.samples[previous.samples.length - 1].timeS;
  const startS = next.samples[0].timeS;
  return (
    endS !== null &&
    startS !== null &&
    startS >= endS &&
    startS - endS <= MAX_TRACK_GAP_S &&
    previous.declaredSport === next.declaredSport
  );
}

/** Some apps start a new track, instead of a new segment, at each lap or pause. */
function joinContinuedTracks(tracks: Recording[]): Recording[] {
  const joinedTracks: Recording[] = [];
  for (const track of tracks) {
    const previous = joinedTracks.at(-1);
    if (previous && isContinuation(previous, track)) {
      track.samples.forEach(sample => previous.samples.push(sample));
    } else {
      joinedTracks.push(track);
    }
  }
  return joinedTracks;
}

/** Komoot exports a planned tour as a track. Its intervals follow from distances, so few are whole seconds. */
function hasCalculatedTimes({ samples }: Recording): boolean {
  const timesS = samples.flatMap(({ timeS }) => timeS ?? []);
  const fractionalIntervalsS = timesS
    .slice(1)
    .map((timeS, index) => timeS - timesS[index])
    .filter(
      intervalS =>
        Math.abs(intervalS - Math.round(intervalS)) > MAX_SAMPLING_JITTER_S,
    );
  return fractionalIntervalsS.length > timesS.length / 2;
}

/** Returns the tracks of a GPX file, or its routes when no track has points. */
export async function readGpx(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<Recording[]> {
  const tracks: Recording[] = [];
  const routes: Recording[] = [];
  // Receives the name that precedes the first track or route.
  const header = createRecording('gpx');
  let current = header;
  let sample: Sample | null = null;
  let isSegmentStart = false;
  let hasWaypoints = false;
  let isFromKomoot = false;

  function openElement({ name, attributes }: XmlElement): void {
    switch (name) {
      case 'trkpt':
      case 'rtept':
        sample = createSample(isSegmentStart);
        sample.lat = parseNumber(attributes.lat);
        sample.lon = parseNumber(attributes.lon);
        isSegmentStart = false;
        break;
      case 'gpx':
        isFromKomoot = /komoot/i.test(attributes.creator ?? '');
        break;
      case 'trk':
        current = createRecording('gpx');
        tracks.push(current);
        break;
      case 'rte':
        current = { ...createRecording('gpx'), isPlanned: true };
        routes.push(current);
        break;
      case 'trkseg':
        isSegmentStart = true;
        break;
      case 'wpt':
        hasWaypoints = true;
        break;
    }
  }

  function closeElement(element: XmlElement): void {
    if (!sample) {
      readDescription(element);
    } else if (element.name === 'trkpt' || element.name === 'rtept') {
      current.samples.push(sample);
      sample = null;
    } else {
      readPointValue(sample, element);
    }
  }

  function readDescription({ parent, name, text }: XmlElement): void {
    switch (`${parent?.name}/${name}`) {
      case 'gpx/name':
      case 'metadata/name':
        header.name = text;
        break;
      case 'trk/name':
      case 'rte/name':
        current.name ??= text;
        break;
      case 'trk/type':
      case 'rte/type':
        current.declaredSport = parseSportName(text);
        break;
    }
  }

  const { isTruncated } = await readXmlElements(
    file,
    { openElement, closeElement },
    reportProgress,
  );
  if (hasWaypoints && !isTruncated && current === header) {
    throw new ActivityFileError('waypointsOnly');
  }
  const tracksWithPoints = tracks.filter(track => track.samples.length > 0);
  const recordings =
    tracksWithPoints.length > 0
      ? joinContinuedTracks(tracksWithPoints)
      : [header, ...routes];
  return recordings.map(recording => ({
    ...recording,
    name: recording.name || header.name,
    isPlanned:
      recording.isPlanned || (isFromKomoot && hasCalculatedTimes(recording)),
    isTruncated,
  }));
}
