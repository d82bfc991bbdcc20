import type {
  PostgresPool,
  PostgresPoolClient,
  PostgresQueryResult,
} from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError } from './DatabaseUnavailableError';

/** Connection exception, read-only standby, insufficient resources, and shutdown or statement timeout. */
const UNAVAILABLE_SQLSTATE_PREFIXES = ['08', '25006', '53', '57'];

/** Returns a pg pool that reports an outage as DatabaseUnavailableError, where pg uses plain errors. */
export function createConnectionPool(config: pg.PoolConfig): PostgresPool {
  const pool = new pg.Pool(config);
  // A lost connection emits `error`, which ends the process unless it has a listener. Its pending
  // query rejects on its own, and the pool opens a new connection for the next one.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return {
    async connect() {
      try {
        return wrapClient(await pool.connect());
      } catch (error) {
        throw new DatabaseUnavailableError(error as Error);
      }
    },
    end: () => pool.end(),
  };
}

/** After an outage, `client` runs no further query and is destroyed, which rolls back its transaction. */
function wrapClient(client: PostgresPoolClient): PostgresPoolClient {
  let outageError: DatabaseUnavailableError | null = null;

  async function executeQuery<Row>(
    sql: string,
    parameters: readonly unknown[],
  ): Promise<PostgresQueryResult<Row>> {
    if (outageError) {
      throw outageError;
    }
    try {
      return await client.query<Row>(sql, parameters);
    } catch (error) {
      if (!isOutage(error)) {
        throw error;
      }
      outageError = new DatabaseUnavailableError(error as Error);
      throw outageError;
    }
  }

  return {
    // Kysely calls the cursor overload of `query` only when the dialect has a `cursor`.
    query: executeQuery as PostgresPoolClient['query'],
    release: isDiscarded => client.release(isDiscarded || outageError !== null),
  };
}

function isOutage(error: unknown): boolean {
  // An error that PostgreSQL did not send is a socket error or a client-side timeout.
  if (!(error instanceof pg.DatabaseError)) {
    return true;
  }
  return UNAVAILABLE_SQLSTATE_PREFIXES.some(prefix =>
    error.code?.startsWith(prefix),
  );
}

function ignoreConnectionError(): void {}
