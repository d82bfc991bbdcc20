import { cp, readFile } from 'node:fs/promises';
import pg from 'pg';
import { createDatabase } from '../../server/database/Database';
import { migrateDatabase } from '../../server/database/migrateDatabase';
import { createEmptyDatabase } from '../server/temporaryDatabase';
import { startTestServer, type TestServerOptions } from '../server/testServer';
import { getFixturePath } from './releaseFixtures';

/** Starts the current server on the released database and media. */
export async function startUpgradedServer(options: TestServerOptions) {
  const { url, drop } = await createEmptyDatabase();
  await loadDump(url);
  const database = createDatabase(url);
  await migrateDatabase(database).finally(() => database.destroy());
  const testServer = await startTestServer(url, options);
  await cp(getFixturePath('mediaFiles'), testServer.mediaDirectory, {
    recursive: true,
  });
  return { ...testServer, stop: () => testServer.stop().finally(drop) };
}

/** Renews every `expires_at`, so that the tests do not depend on the age of the dump. */
async function loadDump(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(getFixturePath('database.sql'), 'utf8'));
    const { rows } = await client.query(
      `SELECT table_name FROM information_schema.columns
       WHERE table_schema = 'public' AND column_name = 'expires_at'`,
    );
    for (const row of rows) {
      await client.query(
        `UPDATE public.${row.table_name} SET expires_at = now() + interval '1 day'
         WHERE expires_at IS NOT NULL`,
      );
    }
  } finally {
    await client.end();
  }
}
