import { measureSpan, type TrackPoint } from './simulateTrack';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

function encodeElement(
  name: string,
  value: string | number | undefined,
): string {
  return value === undefined ? '' : `<${name}>${value}</${name}>`;
}

function formatTime(timeS: number | undefined): string | undefined {
  return timeS === undefined ? undefined : new Date(timeS * 1000).toISOString();
}

function encodeGpxPoint({
  timeS,
  lat,
  lon,
  eleM,
  cadence,
}: TrackPoint): string {
  return [
    `<trkpt lat="${lat?.toFixed(7)}" lon="${lon?.toFixed(7)}">`,
    encodeElement('ele', eleM?.toFixed(1)),
    encodeElement('time', formatTime(timeS)),
    cadence === undefined
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>150</gpxtpx:hr><gpxtpx:cad>${cadence}</gpxtpx:cad></gpxtpx:TrackPointExtension></extensions>`,
    '</trkpt>',
  ].join('');
}

/** Writes one track with a `trkseg` for each of `segments`. `name` is inserted as markup. */
export function encodeGpx(
  segments: TrackPoint[][],
  { name, type }: { name?: string; type?: string } = {},
): string {
  return [
    XML_DECLARATION,
    '<gpx version="1.1" creator="Instep" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    `<trk>${encodeElement('name', name)}${encodeElement('type', type)}`,
    ...segments.map(
      points => `<trkseg>\n${points.map(encodeGpxPoint).join('\n')}\n</trkseg>`,
    ),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

function encodeTcxPoint({
  timeS,
  lat,
  lon,
  eleM,
  distanceM,
  cadence,
}: TrackPoint): string {
  const position =
    encodeElement('LatitudeDegrees', lat?.toFixed(7)) +
    encodeElement('LongitudeDegrees', lon?.toFixed(7));
  return [
    '<Trackpoint>',
    encodeElement('Time', formatTime(timeS)),
    encodeElement('Position', position || undefined),
    encodeElement('AltitudeMeters', eleM?.toFixed(1)),
    encodeElement('DistanceMeters', distanceM?.toFixed(1)),
    encodeElement('Cadence', cadence),
    '</Trackpoint>',
  ].join('');
}

/** A total is measured from `points` when it is undefined, and omitted when it is null. */
export interface TcxLap {
  points: TrackPoint[];
  totalTimeS?: number | null;
  totalDistanceM?: number | null;
}

function encodeTcxLap({
  points,
  totalTimeS = measureSpan(points, 'timeS'),
  totalDistanceM = measureSpan(points, 'distanceM'),
}: TcxLap): string {
  return [
    `<Lap StartTime="${formatTime(points[0]?.timeS ?? 0)}">`,
    encodeElement('TotalTimeSeconds', totalTimeS?.toFixed(1)),
    encodeElement('DistanceMeters', totalDistanceM?.toFixed(1)),
    '<Calories>0</Calories><Intensity>Active</Intensity><TriggerMethod>Manual</TriggerMethod>',
    `<Track>\n${points.map(encodeTcxPoint).join('\n')}\n</Track>`,
    '</Lap>',
  ].join('\n');
}

export function encodeTcx(
  sport: 'Running' | 'Biking' | 'Other',
  laps: TcxLap[],
): string {
  return [
    XML_DECLARATION,
    '<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">',
    `<Activities><Activity Sport="${sport}">`,
    encodeElement('Id', formatTime(laps[0].points[0]?.timeS ?? 0)),
    ...laps.map(encodeTcxLap),
    '</Activity></Activities>',
    '</TrainingCenterDatabase>\n',
  ].join('\n');
}
