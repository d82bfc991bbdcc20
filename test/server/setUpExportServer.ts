import { afterAll, beforeAll, beforeEach } from 'vitest';
import { cloneTemplateDatabase } from './setUpTestServer';
import { startExportServer, type ExportServer } from './startExportServer';
import type { TemporaryDatabase } from './temporaryDatabase';

/** Runs an ExportServer for the enclosing file, and clears playlists, pauses and quotas before each test. */
export function setUpExportServer() {
  const exportServer = {} as ExportServer;
  let temporaryDatabase: TemporaryDatabase;

  beforeAll(async () => {
    temporaryDatabase = await cloneTemplateDatabase();
    Object.assign(exportServer, await startExportServer(temporaryDatabase.url));
  });
  beforeEach(async () => {
    const { database } = exportServer.getContext();
    await database.deleteFrom('exportOwners').execute();
    await database.deleteFrom('exportPauses').execute();
    await database.deleteFrom('exportQuotas').execute();
    Object.values(exportServer.services).forEach(service =>
      service.resetState(),
    );
  });
  afterAll(async () => {
    await exportServer.stop?.();
    await temporaryDatabase.drop();
  });
  return exportServer;
}
