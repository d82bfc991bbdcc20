import {
  createFitRun,
  createHillyRide,
} from '../dev/activities/sampleActivities';
import { MemoryStore } from '../test/fakes/MemoryStore';
import { createDevice } from '../test/sync/createDevice';
import { createActivityImportStore } from './activityImportStore';
import { createBuildStore } from './buildStore';
import { StorageFullError } from './sync/StorageFullError';

it.each([
  ['run', createFitRun()],
  ['ride', createHillyRide()],
])('fails the import of a %s when the storage is full', async (mode, file) => {
  const device = createDevice();
  const { getState } = createActivityImportStore(
    { pickFiles: async () => [{ ...file, dispose: async () => {} }] },
    { ...device, build: createBuildStore(new MemoryStore()) },
  );
  device.keyValueStore.isFull = true;

  await getState().startImport(mode);

  expect(getState().step).toEqual({
    name: 'failed',
    error: new StorageFullError(),
  });
});
