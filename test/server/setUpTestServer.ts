import { afterAll, beforeAll, inject } from 'vitest';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from './temporaryDatabase';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

/** Clones the migrated template. The caller drops the clone. */
export function cloneTemplateDatabase() {
  return createTemporaryDatabase(inject('templateDatabaseName'));
}

/**
 * Runs a server with its own database for the enclosing file or `describe` block.
 * The returned object is filled in before the first test.
 */
export function setUpTestServer(
  getOptions: () => TestServerOptions = () => ({}),
) {
  const testServer = {} as TestServer;
  let temporaryDatabase: TemporaryDatabase;

  beforeAll(async () => {
    temporaryDatabase = await cloneTemplateDatabase();
    Object.assign(
      testServer,
      await startTestServer(temporaryDatabase.url, getOptions()),
    );
  });
  afterAll(async () => {
    await testServer.stop?.();
    await temporaryDatabase.drop();
  });
  return testServer;
}
