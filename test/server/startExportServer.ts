import { startFakeStreaming } from '../../dev/export/startFakeStreaming';
import { createSecrets } from '../../server/auth/secrets';
import type { ServerContext } from '../../server/ServerContext';
import { createExportClient } from './exportClient';
import { findFreePort } from './findFreePort';
import { startTestServer } from './testServer';

const TOKEN_SECRET = 'export-token-secret-of-32-characters';

export type ExportServer = Awaited<ReturnType<typeof startExportServer>>;

/** The real server and providers, against fakes that start with an empty catalogue and show writes at once. */
export async function startExportServer(databaseUrl: string) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const streaming = await startFakeStreaming(url, { songs: [] });
  const exportProviders = streaming.providers.map(provider => ({
    ...provider,
    writeVisibilityDelayS: 0,
  }));
  const options = {
    port,
    config: { publicUrl: url, tokenSecret: TOKEN_SECRET },
    exportProviders,
  };
  let testServer = await startTestServer(databaseUrl, options);

  return {
    url,
    catalog: streaming.catalog,
    services: streaming.services,
    /** The part of the server's context that a job uses. */
    getContext: () =>
      ({
        database: testServer.database,
        logger: testServer.server.log,
        secrets: createSecrets(TOKEN_SECRET),
        exportProviders,
      }) as ServerContext,
    createGuest: () => createExportClient(url, streaming),
    async createUser() {
      const session = await testServer.signIn();
      return {
        ...(await createExportClient(url, streaming, session)),
        userId: session.user.id,
      };
    },
    async restartServer() {
      await testServer.stop();
      testServer = await startTestServer(databaseUrl, options);
    },
    async stop() {
      await testServer.stop();
      await streaming.stop();
    },
  };
}
