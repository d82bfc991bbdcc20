import { setUpTestServer } from '../server/setUpTestServer';
import {
  createLastWriteWinsVariant,
  omitMutationIds,
} from './protocolVariants';
import { SyncSimulation } from './SyncSimulation';

const testServer = setUpTestServer();

it('converges three devices without a lost edit, a duplicate or a resurrected playlist', async () => {
  const { violations } = await new SyncSimulation(testServer, 1).runOperations(
    500,
  );

  expect(violations).toEqual({
    divergenceCount: 0,
    lostEditCount: 0,
    duplicateCount: 0,
    resurrectionCount: 0,
  });
});

it('detects the lost edits of last-write-wins', async () => {
  const simulation = new SyncSimulation(
    testServer,
    1,
    createLastWriteWinsVariant(testServer.database),
  );

  const { violations } = await simulation.runOperations(200);

  expect(violations.lostEditCount).toBeGreaterThan(0);
});

it('detects the duplicates of retries without a mutationId', async () => {
  const { violations } = await new SyncSimulation(
    testServer,
    1,
    omitMutationIds,
  ).runOperations(200);

  expect(violations.duplicateCount).toBeGreaterThan(0);
});
