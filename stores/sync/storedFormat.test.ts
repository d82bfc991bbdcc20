/** These values are in the format of storage version 1. Every later release must open them as they are. */
import { createDevice } from '../../test/sync/createDevice';
import { SharedStorage } from '../../test/sync/SharedStorage';

const ID = '00000000-0000-4000-8000-000000000001';
const TIMESTAMP = '2026-01-01T00:00:00.000Z';

const USER = {
  id: ID,
  email: 'runner@example.com',
  displayName: '',
  units: 'metric',
  heightCm: null,
  defaultExport: null,
  createdAt: TIMESTAMP,
};
const PLAYLIST = {
  id: ID,
  title: 'Stored',
  mode: 'tempo',
  targetBpm: 160,
  tuning: { toleranceBpm: 3 },
  totalS: 200,
  updatedAt: TIMESTAMP,
  tracks: [
    {
      songId: ID,
      title: 'Song',
      artist: 'Artist',
      bpm: 80,
      matchedBpm: 160,
      durationS: 200,
      position: 0,
      scores: {
        tempoFit: 1,
        seedSimilarity: null,
        energy: 0.5,
        popularity: 0.5,
      },
    },
  ],
};
const RIDE = {
  id: ID,
  name: 'Stored',
  fileType: 'gpx',
  createdAt: TIMESTAMP,
  points: [{ lat: 51.5, lon: 0, eleM: 20, tS: 0 }],
  segments: [{ startS: 0, endS: 600, type: 'climb', gradePct: 4, bpm: 75 }],
};
const SWING_MEASURE = {
  id: ID,
  method: 'phone',
  kind: 'full',
  ratio: 3,
  consistencyPct: 100,
  bpm: 112,
  createdAt: TIMESTAMP,
  swings: Array(3).fill({ backswingS: 0.8, downswingS: 0.27 }),
};

function launchWithPendingValue(name: string, value: object) {
  const keyValueStore = new SharedStorage();
  const valuesByKey = {
    session: { user: USER, isExpired: true },
    [`account/${ID}/${name}`]: {
      snapshot: { revision: 0, value: null },
      sent: null,
      queued: { mutationId: ID, baseRevision: 0, updatedAt: TIMESTAMP, value },
      rejectionMessage: null,
    },
  };
  for (const [key, storedValue] of Object.entries(valuesByKey)) {
    keyValueStore.setString(
      key,
      JSON.stringify({ version: 1, value: storedValue }),
    );
  }
  return createDevice({ keyValueStore });
}

it('opens a playlist', () => {
  expect(
    launchWithPendingValue(`playlists/${ID}`, PLAYLIST).listPlaylists(),
  ).toMatchObject([PLAYLIST]);
});

it('opens run settings', () => {
  const { runSettings } = launchWithPendingValue(
    'records/runSettings/current',
    { distanceM: 5000 },
  );

  expect(runSettings.getState().value.distanceM).toBe(5000);
});

it('opens a ride', () => {
  const { rides } = launchWithPendingValue(`records/ride/${ID}`, RIDE);

  expect(rides.getState().items).toMatchObject([RIDE]);
});

it('opens a swing measure', () => {
  const { swingMeasures } = launchWithPendingValue(
    `records/swingMeasure/${ID}`,
    SWING_MEASURE,
  );

  expect(swingMeasures.getState().items).toMatchObject([SWING_MEASURE]);
});
