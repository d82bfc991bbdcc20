import type { ReadableFile } from '../../../model/readableFile';
import type { ProgressReporter } from '../progressReporter';
import { createRecording, type Recording, type Sample } from '../Recording';
import { parseSportName } from '../sport';
import type { XmlElement } from './parseXmlFragment';
import {
  createAttributeReader,
  createElementReader,
  readXmlDocument,
} from './readXmlDocument';
import { parseNumber, parseTime } from './xmlValues';

/** A track that starts within this time of the previous one continues it. */
const MAX_TRACK_GAP_S = 30 * 60;

const readLat = createAttributeReader('lat');
const readLon = createAttributeReader('lon');
const readTime = createElementReader('time');
const readElevation = createElementReader('ele');
const readCadence = createElementReader(
  'cad',
  'cadence',
  'Cadence',
  'RunCadence',
);

function readSample(markup: string, isAfterPause: boolean): Sample {
  return {
    timeS: parseTime(readTime(markup)),
    lat: parseNumber(readLat(markup)),
    lon: parseNumber(readLon(markup)),
    eleM: parseNumber(readElevation(markup)),
    distanceM: null,
    cadence: parseNumber(readCadence(markup)),
    isAfterPause,
  };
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
  let isSegmentStart = false;

  function visitPoint(name: string, markup: string): void {
    if (name === 'trkpt' || name === 'rtept') {
      current.samples.push(readSample(markup, isSegmentStart));
      isSegmentStart = false;
    }
  }

  function visitElement(element: XmlElement): void {
    switch (element.name) {
      case 'gpx':
        element.children.forEach(visitElement);
        break;
      case 'metadata':
        header.name =
          element.children.find(child => child.name === 'name')?.text ?? null;
        break;
      case 'trk':
      case 'rte':
        current = createRecording('gpx');
        (element.name === 'trk' ? tracks : routes).push(current);
        element.children.forEach(visitElement);
        break;
      case 'trkseg':
        isSegmentStart = true;
        element.children.forEach(visitElement);
        break;
      case 'name':
        current.name ??= element.text;
        break;
      case 'type':
        current.declaredSport = parseSportName(element.text);
        break;
    }
  }

  const { isTruncated } = await readXmlDocument(
    file,
    { visitElement, visitPoint },
    reportProgress,
  );
  const tracksWithPoints = tracks.filter(track => track.samples.length > 0);
  const recordings =
    tracksWithPoints.length > 0
      ? joinContinuedTracks(tracksWithPoints)
      : [header, ...routes];
  return recordings.map(recording => ({
    ...recording,
    name: recording.name || header.name,
    isTruncated,
  }));
}
