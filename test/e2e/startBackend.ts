import { registerDevMediaRoutes } from '../../dev/catalog/devMediaRoutes';
import { seedDevCatalog } from '../../dev/catalog/seedDevCatalog';
import { startFakeStreaming } from '../../dev/export/startFakeStreaming';
import {
  createLocalIdentityProvider,
  startLocalIssuer,
} from '../../dev/server/localIdentityProvider';
import { createSmtpMailer } from '../../server/auth/Mailer';
import { findFreePort } from '../server/findFreePort';
import { startLocalSmtpServer } from '../server/localSmtpServer';
import { createTemporaryDatabase } from '../server/temporaryDatabase';
import { startTestServer } from '../server/testServer';
import { WEB_DIRECTORY } from './globalSetup';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** The real server on PostgreSQL, with local mail, identity and streaming services. */
export async function startBackend(seedCatalog = seedDevCatalog) {
  const temporaryDatabase = await createTemporaryDatabase();
  const smtpServer = await startLocalSmtpServer();
  const { issuer, mockServer } = await startLocalIssuer();
  const port = await findFreePort();
  const publicUrl = `http://127.0.0.1:${port}`;
  const streaming = await startFakeStreaming(publicUrl);
  const testServer = await startTestServer(temporaryDatabase.url, {
    port,
    config: {
      publicUrl,
      webDirectory: WEB_DIRECTORY,
    },
    mailer: createSmtpMailer(smtpServer.url, 'Instep <mail@instep.test>'),
    identityProviders: [createLocalIdentityProvider(issuer)],
    exportProviders: streaming.providers,
    registerRoutes: registerDevMediaRoutes,
  });
  await seedCatalog(testServer.database);

  return {
    url: testServer.url,
    database: testServer.database,
    mediaDirectory: testServer.mediaDirectory,
    mailbox: smtpServer.mailbox,
    streaming,
    async stop() {
      await testServer.stop();
      await Promise.all([
        smtpServer.stop(),
        mockServer.stop(),
        streaming.stop(),
        temporaryDatabase.drop(),
      ]);
    },
  };
}
