import { strToU8, zipSync } from 'fflate';
import { createMemoryFile, type ReadableFile } from '../../model/readableFile';
import { encodeFit } from './encodeFit';
import { type Leg, omitFields, simulateTrack } from './simulateTrack';
import { encodeGpx, encodeTcx } from './xmlEncoders';

export interface SampleFile extends ReadableFile {
  bytes: Uint8Array;
}

/** Zip timestamps are local time, so this gives the same bytes in every time zone. */
const ZIP_ENTRY_DATE = new Date(2026, 4, 17);

const ONE_CLIMB_LEGS: Leg[] = [
  { durationS: 600, speedMps: 8, cadence: 90 },
  { durationS: 600, speedMps: 4, gradePct: 6, cadence: 74 },
  { durationS: 600, speedMps: 8, cadence: 90 },
];

/** Splits `durationS` equally among `gradesPct`. */
function createLegs(
  durationS: number,
  speedMps: number,
  gradesPct: number[],
): Leg[] {
  return gradesPct.map(gradePct => ({
    durationS: durationS / gradesPct.length,
    speedMps,
    gradePct,
  }));
}

const HILLY_LEGS: Leg[] = [
  ...createLegs(
    1080,
    7.5,
    [0.4, 1.2, 0.6, -0.5, -0.9, 0.2, 1.3, 0.9, -0.3, -0.6, 0.5, 1.6],
  ),
  ...createLegs(1440, 3.8, [4.5, 6, 7.5, 8, 6, 4.5, 4, 5.5, 8, 9, 7, 4.5]),
  ...createLegs(540, 10, [-3.6, -5, -6, -5.5, -4.2, -3.5]),
  ...createLegs(
    990,
    7.5,
    [-1.6, -0.5, 0.5, 1, 0.4, -0.6, -1.1, -0.6, 0, 0.4, 1.4],
  ),
  ...createLegs(1080, 3.8, [4.5, 6.5, 7.5, 6, 4.2, 4.5, 6.5, 6, 4]),
  ...createLegs(540, 10, [-3.6, -5.2, -6, -5.5, -4.5, -3.5]),
  ...createLegs(630, 7.5, [-1.8, -0.8, 0.3, 0.6, -0.2, -0.8, -0.3]),
];

export function createSampleFile(
  name: string,
  content: string | Uint8Array,
): SampleFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { ...createMemoryFile(name, bytes), bytes };
}

export function createZipFile(name: string, entries: SampleFile[]): SampleFile {
  const bytesByName = Object.fromEntries(
    entries.map(entry => [entry.name, entry.bytes]),
  );
  return createSampleFile(
    name,
    zipSync(bytesByName, { mtime: ZIP_ENTRY_DATE }),
  );
}

/** 5 km in 27:30. */
export function createGpxRunWithoutCadence(): SampleFile {
  const points = simulateTrack(
    [{ durationS: 1650, speedMps: 5000 / 1650 }],
    15,
  );
  return createSampleFile(
    'run-without-cadence.gpx',
    encodeGpx([points], { name: 'Park loop', type: 'running' }),
  );
}

/** 8 km in 40:00 at 174 spm. */
export function createGpxRunWithCadence(): SampleFile {
  const points = simulateTrack(
    [{ durationS: 2400, speedMps: 8000 / 2400, cadence: 87 }],
    20,
  );
  return createSampleFile(
    'run-with-cadence.gpx',
    encodeGpx([points], { name: 'Morning run', type: 'running' }),
  );
}

/** 12 km in 1:05:00 at 166 spm. */
export function createFitRun(): SampleFile {
  const points = simulateTrack(
    [{ durationS: 3900, speedMps: 12_000 / 3900, cadence: 83 }],
    15,
  );
  return createSampleFile(
    'long-run.fit',
    encodeFit([{ sport: 'running', points }]),
  );
}

/** 12 km in 30:00: ten minutes each of cruise, a 6 % climb and cruise. */
export function createTcxRideWithOneClimb(): SampleFile {
  return createSampleFile(
    'one-climb.tcx',
    encodeTcx('Biking', [{ points: simulateTrack(ONE_CLIMB_LEGS, 15) }]),
  );
}

/** "Sunday hills": 40.6 km in 1:45:00, with two climbs, two descents and three cruises. */
export function createHillyRide(): SampleFile {
  return createSampleFile(
    'sunday-hills.gpx',
    encodeGpx([simulateTrack(HILLY_LEGS, 30)], {
      name: 'Sunday hills',
      type: 'cycling',
    }),
  );
}

/** "Two passes": the 40.6 km of the hilly ride, with no time and no sport. */
export function createRouteWithoutTime(): SampleFile {
  const points = omitFields(simulateTrack(HILLY_LEGS, 30), 'timeS');
  return createSampleFile(
    'route-without-time.gpx',
    encodeGpx([points], { name: 'Two passes' }),
  );
}

/** 20 km in 40:00 on an indoor trainer. */
export function createRideWithoutElevation(): SampleFile {
  const track = simulateTrack(
    [{ durationS: 2400, speedMps: 20_000 / 2400, cadence: 88 }],
    20,
  );
  return createSampleFile(
    'indoor-ride.fit',
    encodeFit([
      { sport: 'cycling', points: omitFields(track, 'lat', 'lon', 'eleM') },
    ]),
  );
}

/** The hilly ride, the ride with one climb and the FIT run, in that order. */
export function createZipWithSeveralActivities(): SampleFile {
  return createZipFile('several-activities.zip', [
    createHillyRide(),
    createTcxRideWithOneClimb(),
    createFitRun(),
  ]);
}

export function createAllSampleFiles(): SampleFile[] {
  return [
    createGpxRunWithoutCadence(),
    createGpxRunWithCadence(),
    createFitRun(),
    createTcxRideWithOneClimb(),
    createHillyRide(),
    createRouteWithoutTime(),
    createRideWithoutElevation(),
    createZipWithSeveralActivities(),
  ];
}
