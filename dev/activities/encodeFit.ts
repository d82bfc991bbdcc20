/** Message numbers, field numbers and scales are those of the FIT profile. */
import { FitBaseType, FitEncoder } from 'fit-file-parser';
import { measureSpan, START_TIME_S, type TrackPoint } from './simulateTrack';

const FIT_EPOCH_S = Date.UTC(1989, 11, 31) / 1000;
const MESSAGE_NUMBERS = { fileId: 0, session: 18, record: 20, event: 21 };
const SPORT_NUMBERS = {
  generic: 0,
  running: 1,
  cycling: 2,
  transition: 3,
  swimming: 5,
  multisport: 18,
};
const EVENT_TYPE_NUMBERS = { start: 0, stop: 4 };
const ACTIVITY_FILE_TYPE = 4;
const TIMER_EVENT = 0;

/** The stored value is `(value + offset) × scale`. */
interface FieldDefinition {
  number: number;
  size: number;
  baseType: FitBaseType;
  scale?: number;
  offset?: number;
}

const ENUM = { size: 1, baseType: FitBaseType.Enum };
const UINT8 = { size: 1, baseType: FitBaseType.Uint8 };
const UINT32 = { size: 4, baseType: FitBaseType.Uint32 };
const TIME = { ...UINT32, offset: -FIT_EPOCH_S };
const DEGREES = { size: 4, baseType: FitBaseType.Sint32, scale: 2 ** 31 / 180 };

const FIELDS = {
  timestamp: { ...TIME, number: 253 },
  fileType: { ...ENUM, number: 0 },
  lat: { ...DEGREES, number: 0 },
  lon: { ...DEGREES, number: 1 },
  cadence: { ...UINT8, number: 4 },
  distance: { ...UINT32, number: 5, scale: 100 },
  fractionalCadence: { ...UINT8, number: 53, scale: 128 },
  enhancedAltitude: { ...UINT32, number: 78, scale: 5, offset: 500 },
  event: { ...ENUM, number: 0 },
  eventType: { ...ENUM, number: 1 },
  startTime: { ...TIME, number: 2 },
  sport: { ...ENUM, number: 5 },
  totalTimerTime: { ...UINT32, number: 8, scale: 1000 },
  totalDistance: { ...UINT32, number: 9, scale: 100 },
  averageCadence: { ...UINT8, number: 18 },
};
type FieldName = keyof typeof FIELDS;

/** An undefined total is measured from `points`. */
export interface FitSession {
  sport: keyof typeof SPORT_NUMBERS;
  points: TrackPoint[];
  pauses?: { startS: number; endS: number }[];
  totalTimeS?: number;
  totalDistanceM?: number;
  averageCadence?: number;
}

function writeMessage(
  encoder: FitEncoder,
  message: keyof typeof MESSAGE_NUMBERS,
  values: Partial<Record<FieldName, number>>,
): void {
  const fields = Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const {
        scale = 1,
        offset = 0,
        ...field
      }: FieldDefinition = FIELDS[name as FieldName];
      return { ...field, value: Math.round((value + offset) * scale) };
    });
  encoder.writeMessage(MESSAGE_NUMBERS[message], fields);
}

function writeTimerEvent(
  encoder: FitEncoder,
  type: keyof typeof EVENT_TYPE_NUMBERS,
  timeS: number,
): void {
  writeMessage(encoder, 'event', {
    timestamp: timeS,
    event: TIMER_EVENT,
    eventType: EVENT_TYPE_NUMBERS[type],
  });
}

function writeRecords(
  encoder: FitEncoder,
  { points, pauses = [] }: FitSession,
): void {
  writeTimerEvent(encoder, 'start', points[0]?.timeS ?? START_TIME_S);
  for (const { startS, endS } of pauses) {
    writeTimerEvent(encoder, 'stop', startS);
    writeTimerEvent(encoder, 'start', endS);
  }
  for (const { timeS, lat, lon, eleM, distanceM, cadence } of points) {
    writeMessage(encoder, 'record', {
      timestamp: timeS,
      lat,
      lon,
      enhancedAltitude: eleM,
      distance: distanceM,
      cadence: cadence && Math.floor(cadence),
      fractionalCadence: cadence && cadence % 1,
    });
  }
}

function writeSummary(
  encoder: FitEncoder,
  { sport, points, totalTimeS, totalDistanceM, averageCadence }: FitSession,
): void {
  writeMessage(encoder, 'session', {
    timestamp: points.at(-1)?.timeS,
    startTime: points.at(0)?.timeS,
    sport: SPORT_NUMBERS[sport],
    totalTimerTime: totalTimeS ?? measureSpan(points, 'timeS'),
    totalDistance: totalDistanceM ?? measureSpan(points, 'distanceM'),
    averageCadence,
  });
}

/** `summaries` sets where the session messages stand relative to the records. */
export function encodeFit(
  sessions: FitSession[],
  { summaries = 'last' }: { summaries?: 'first' | 'last' | 'none' } = {},
): Uint8Array {
  const encoder = new FitEncoder();
  writeMessage(encoder, 'fileId', { fileType: ACTIVITY_FILE_TYPE });
  if (summaries === 'first') {
    sessions.forEach(session => writeSummary(encoder, session));
  }
  sessions.forEach(session => writeRecords(encoder, session));
  if (summaries === 'last') {
    sessions.forEach(session => writeSummary(encoder, session));
  }
  return encoder.close();
}
