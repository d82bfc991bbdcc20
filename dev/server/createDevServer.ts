import type { Mailer } from '../../server/auth/Mailer';
import { createServer } from '../../server/createServer';
import { createDatabase } from '../../server/database/Database';
import { migrateDatabase } from '../../server/database/migrateDatabase';
import { createDirectoryMediaStore } from '../../server/media/MediaStore';
import type { Server } from '../../server/ServerContext';
import { seedDevCatalog } from '../catalog/seedDevCatalog';
import { IDENTITY_PORT, STREAMING_PORT } from '../devSettings';
import { startFakeStreaming } from '../export/startFakeStreaming';
import { claimDatabase } from './claimDatabase';
import {
  createLocalIdentityProvider,
  LOCAL_IDENTITY_CLAIMS,
  startLocalIssuer,
} from './localIdentityProvider';

const printingMailer: Mailer = {
  sendMail: async ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
};

/** The real server, with local replacements for mail and third parties. */
export async function createDevServer(
  databaseUrl: string,
  publicUrl: string,
): Promise<Server> {
  const database = createDatabase(databaseUrl);
  await claimDatabase(database);
  await migrateDatabase(database);
  await seedDevCatalog(database);
  const { issuer } = await startLocalIssuer(
    () => LOCAL_IDENTITY_CLAIMS,
    IDENTITY_PORT,
  );
  const streaming = await startFakeStreaming(publicUrl, {
    port: STREAMING_PORT,
  });

  return createServer({
    config: {
      publicUrl,
      databaseUrl,
      tokenSecret: 'development-token-secret-not-for-release',
      rateLimitMultiplier: 100,
      logLevel: 'warn',
    },
    database,
    mailer: printingMailer,
    mediaStore: createDirectoryMediaStore(
      process.env.MEDIA_DIRECTORY || 'media',
    ),
    identityProviders: [createLocalIdentityProvider(issuer)],
    exportProviders: streaming.providers,
  });
}
