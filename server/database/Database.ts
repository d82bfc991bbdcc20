import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AudioTables } from '../audio/AudioTables';
import type { AuthTables } from '../auth/AuthTables';
import type { CatalogTables } from '../catalog/CatalogTables';
import type { ExportTables } from '../export/ExportTables';
import type { RateLimitTables } from '../http/rateLimitRepository';
import type { SyncTables } from '../sync/SyncTables';

const CONNECTION_TIMEOUT_MS = 5000;

export interface Tables
  extends
    AudioTables,
    AuthTables,
    CatalogTables,
    ExportTables,
    RateLimitTables,
    SyncTables {}

/** A connection pool or a transaction. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits `error`, which ends the process unless it has a listener. Its pending
  // query rejects on its own, and the pool opens a new connection for the next one.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

function ignoreConnectionError(): void {}
