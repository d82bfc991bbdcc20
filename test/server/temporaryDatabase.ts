import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';
import { createDatabase } from '../../server/database/Database';
import { migrateDatabase } from '../../server/database/migrateDatabase';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a migrated database beside the one in DATABASE_URL, as a copy of `templateName` if given. */
export async function createTemporaryDatabase(
  templateName?: string,
): Promise<TemporaryDatabase> {
  if (templateName) {
    return copyDatabase(templateName);
  }
  const temporaryDatabase = await createEmptyDatabase();
  const database = createDatabase(temporaryDatabase.url);
  await migrateDatabase(database).finally(() => database.destroy());
  return temporaryDatabase;
}

/** Creates a database without tables. */
export function createEmptyDatabase(): Promise<TemporaryDatabase> {
  return copyDatabase('template0');
}

async function copyDatabase(templateName: string): Promise<TemporaryDatabase> {
  const name = `instep_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(getDatabaseUrl());
  url.pathname = name;

  await executeStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    name,
    url: url.href,
    drop: () => dropDatabase(name),
  };
}

/** WITH (FORCE) fails while autovacuum is connected, unless the role is a superuser. A plain DROP stops it. */
async function dropDatabase(name: string): Promise<void> {
  await executeStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await executeStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
  );
  await executeStatement(`DROP DATABASE ${name}`);
}

function getDatabaseUrl(): string {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  if (!process.env.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is not set. Set it, in the environment or .env, to a PostgreSQL role that can create databases.',
    );
  }
  return process.env.DATABASE_URL;
}

async function executeStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl());
  await client.connect().catch(cause => {
    throw new Error('Cannot connect to PostgreSQL at DATABASE_URL.', { cause });
  });
  await client.query(statement).finally(() => client.end());
}
