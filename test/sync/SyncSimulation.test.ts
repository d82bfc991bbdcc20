import { setUpTestServer } from '../server/setUpTestServer';
import {
  createLastWriteWinsVariant,
  imitateNewerServer,
  omitMutationIds,
} from './protocolVariants';
import { SyncSimulation } from './SyncSimulation';

const NO_VIOLATIONS = {
  divergenceCount: 0,
  lostEditCount: 0,
  duplicateCount: 0,
  erasedValueCount: 0,
  resurrectionCount: 0,
};

const testServer = setUpTestServer();

it('converges three devices without a lost edit, a duplicate or a resurrected playlist', async () => {
  const violations = await new SyncSimulation(testServer, 1).runOperations(500);

  expect(violations).toEqual(NO_VIOLATIONS);
});

it('keeps the values of a newer server', async () => {
  const violations = await new SyncSimulation(testServer, 2, {
    applyVariant: imitateNewerServer,
  }).runOperations(200);

  expect(violations).toEqual(NO_VIOLATIONS);
});

it('loses no edit or deletion across restores', async () => {
  const violations = await new SyncSimulation(testServer, 3, {
    hasRestores: true,
  }).runOperations(500);

  // A restore also loses the outcomes of mutations, so a retry can add a second copy.
  expect(violations).toEqual({
    ...NO_VIOLATIONS,
    duplicateCount: expect.any(Number),
  });
});

it('detects the lost edits of last-write-wins', async () => {
  const simulation = new SyncSimulation(testServer, 1, {
    applyVariant: createLastWriteWinsVariant(testServer.database),
  });

  const violations = await simulation.runOperations(200);

  expect(violations.lostEditCount).toBeGreaterThan(0);
});

it('detects the duplicates of retries without a mutationId', async () => {
  const violations = await new SyncSimulation(testServer, 1, {
    applyVariant: omitMutationIds,
  }).runOperations(200);

  expect(violations.duplicateCount).toBeGreaterThan(0);
});
