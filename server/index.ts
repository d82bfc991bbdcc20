import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createIdentityProviders } from './auth/identityProviders';
import { createSmtpMailer } from './auth/Mailer';
import { createServer } from './createServer';
import { createDatabase } from './database/Database';
import { migrateDatabase } from './database/migrateDatabase';
import { parseEnvironment, serverEnvironmentSchema } from './environment';
import { createExportProviders } from './export/exportProviders';
import { createDirectoryMediaStore } from './media/MediaStore';
import { parseAppLinksConfig } from './share/AppLinksConfig';

/** Long enough for the slowest statement, which deletes an account with all its fingerprints. */
const QUERY_TIMEOUT_MS = 20_000;
/** Below the 30 s after which container orchestrators send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 28_000;

async function main(): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const identityProviders = createIdentityProviders(process.env);
  const exportProviders = createExportProviders(process.env);
  const appLinks = parseAppLinksConfig(process.env);
  await prepareMediaDirectory(environment.MEDIA_DIRECTORY);
  await runMigrations(environment.DATABASE_URL);

  const database = createDatabase(environment.DATABASE_URL, QUERY_TIMEOUT_MS);
  const server = await createServer({
    config: {
      publicUrl: environment.PUBLIC_URL,
      databaseUrl: environment.DATABASE_URL,
      tokenSecret: environment.TOKEN_SECRET,
      trustProxy: environment.TRUST_PROXY,
      rateLimitMultiplier: environment.RATE_LIMIT_MULTIPLIER,
      logLevel: environment.LOG_LEVEL,
      appLinks,
      // Relative to the built entry, server/dist/index.js.
      webDirectory: fileURLToPath(new URL('../../build/web', import.meta.url)),
    },
    database,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    mediaStore: createDirectoryMediaStore(environment.MEDIA_DIRECTORY),
    identityProviders,
    exportProviders,
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });

  const signal = await waitForShutdownSignal();
  server.log.info({ signal }, 'shutting down');
  setTimeout(() => {
    server.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await database.destroy();
}

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error(
      `MEDIA_DIRECTORY is not a writable directory: ${(error as Error).message}`,
    );
  }
}

/** Uses its own pool, because a migration can take longer than QUERY_TIMEOUT_MS. */
async function runMigrations(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl);
  await migrateDatabase(database).finally(() => database.destroy());
}

/** The listeners stay, because a terminal and npm each deliver the same SIGINT. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
