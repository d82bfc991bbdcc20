import { fileURLToPath } from 'node:url';
import { createIdentityProviders } from './auth/identityProviders';
import { createSmtpMailer } from './auth/Mailer';
import { createServer } from './createServer';
import { createDatabase } from './database/Database';
import { migrateDatabase } from './database/migrateDatabase';
import { parseEnvironment, serverEnvironmentSchema } from './environment';
import { createExportProviders } from './export/exportProviders';
import { createDirectoryMediaStore } from './media/MediaStore';
import { parseAppLinksConfig } from './share/appLinks';

async function main(): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const identityProviders = createIdentityProviders(process.env);
  const exportProviders = createExportProviders(process.env);
  const database = createDatabase(environment.DATABASE_URL);
  await migrateDatabase(database);

  const server = await createServer({
    config: {
      publicUrl: environment.PUBLIC_URL,
      databaseUrl: environment.DATABASE_URL,
      tokenSecret: environment.TOKEN_SECRET,
      trustProxy: environment.TRUST_PROXY,
      rateLimitMultiplier: environment.RATE_LIMIT_MULTIPLIER,
      logLevel: environment.LOG_LEVEL,
      appLinks: parseAppLinksConfig(process.env),
      // Relative to the built entry, server/dist/index.js.
      webDirectory: fileURLToPath(new URL('../../build/web', import.meta.url)),
    },
    database,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    mediaStore: createDirectoryMediaStore(environment.MEDIA_DIRECTORY),
    identityProviders,
    exportProviders,
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      server.log.info({ signal }, 'shutting down');
      await server.close();
      await database.destroy();
    });
  }
  await server.listen({ host: environment.HOST, port: environment.PORT });
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
