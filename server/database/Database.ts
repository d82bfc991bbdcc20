import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { AudioTables } from '../audio/AudioTables';
import type { AuthTables } from '../auth/AuthTables';
import type { CatalogTables } from '../catalog/CatalogTables';
import type { ExportTables } from '../export/ExportTables';
import type { RateLimitTables } from '../http/RateLimitTables';
import type { NeighbourTables } from '../neighbours/NeighbourTables';
import type { SyncTables } from '../sync/SyncTables';
import { createConnectionPool } from './createConnectionPool';

const MAX_CONNECTION_COUNT = 10;
/** Limits both opening a connection and waiting for a free one. */
const CONNECTION_TIMEOUT_MS = 5000;
/** A new connection is slow until it has cached the definitions of the indexes on `songs`. */
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
/** The time that PostgreSQL has to report a statement timeout, before the connection counts as lost. */
const RESPONSE_TIMEOUT_MARGIN_MS = 1000;

export interface Tables
  extends
    AudioTables,
    AuthTables,
    CatalogTables,
    ExportTables,
    NeighbourTables,
    RateLimitTables,
    SyncTables {}

/** A connection pool or a transaction. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

/**
 * `queryTimeoutMs` limits each statement, and the pause between the statements of a transaction, so
 * that an unreachable instance releases its locks. Migrations and imports run without it.
 */
export function createDatabase(
  databaseUrl: string,
  queryTimeoutMs?: number,
): Database {
  const pool = createConnectionPool({
    connectionString: databaseUrl,
    fallback_application_name: 'instep',
    // The planner overestimates thousands of index lookups, and compiling them takes longer than running them.
    options: '-c jit=off',
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
    query_timeout:
      queryTimeoutMs && queryTimeoutMs + RESPONSE_TIMEOUT_MARGIN_MS,
  });
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
