import { createUuid } from '../../domain/createUuid';
import { rideSchema, type Ride } from '../../model/ride';
import {
  SWING_COUNT,
  swingMeasureSchema,
  type SwingMeasure,
} from '../../model/swing';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

export function createSwingMeasureRecord(
  overrides: Partial<SwingMeasure> = {},
): SwingMeasure {
  return swingMeasureSchema.parse({
    id: createUuid(),
    method: 'phone',
    swings: Array(SWING_COUNT).fill({ backswingS: 0.8, downswingS: 0.27 }),
    ratio: 3,
    consistencyPct: 100,
    bpm: 112,
    kind: 'full',
    createdAt: CREATED_AT,
    ...overrides,
  });
}

export function createRideRecord(overrides: Partial<Ride> = {}): Ride {
  return rideSchema.parse({
    id: createUuid(),
    name: 'Sunday hills',
    fileType: 'gpx',
    points: [{ lat: 51.5, lon: -0.1, eleM: 20, tS: 0 }],
    segments: [{ startS: 0, endS: 600, type: 'cruise', bpm: 90 }],
    createdAt: CREATED_AT,
    ...overrides,
  });
}
