import { sql } from 'kysely';
import { deleteSessionsWithoutTokens } from '../auth/sessionRepository';
import type { Server, ServerContext } from '../ServerContext';
import type { Database, Tables } from './Database';

const EXPIRY_INTERVAL_MS = 10 * 60_000;
/** Keeps each statement, and so its row locks, short. */
export const EXPIRY_BATCH_SIZE = 5000;

type ExpiringTableName = {
  [Name in keyof Tables]: 'expiresAt' extends keyof Tables[Name] ? Name : never;
}[keyof Tables];

/** A record, so that omitting a table with `expiresAt` is a type error. */
const EXPIRING_TABLES: Record<ExpiringTableName, true> = {
  browserFlows: true,
  exportJobs: true,
  exportMatches: true,
  exportOwners: true,
  exportPauses: true,
  mutations: true,
  rateLimits: true,
  refreshTokens: true,
  signInCodes: true,
};

/** Deletes expired rows at start-up and then periodically. Every instance does so independently. */
export function scheduleRowExpiry(
  server: Server,
  { database, logger }: ServerContext,
): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let pendingRun = Promise.resolve();

  function enqueueRun(): void {
    pendingRun = pendingRun
      .then(() => deleteExpiredRows(database))
      .catch(error => logger.error({ err: error }, 'deleteExpiredRows failed'));
  }

  server.addHook('onReady', async () => {
    enqueueRun();
    timer = setInterval(enqueueRun, EXPIRY_INTERVAL_MS);
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await pendingRun;
  });
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  // A session outlives its last token by one run, because a refresh in progress may add a successor.
  await deleteSessionsWithoutTokens(database);
  for (const tableName of Object.keys(EXPIRING_TABLES)) {
    let deletedCount: number;
    do {
      deletedCount = await deleteExpiredBatch(database, tableName);
    } while (deletedCount === EXPIRY_BATCH_SIZE);
  }
}

async function deleteExpiredBatch(
  database: Database,
  tableName: string,
): Promise<number> {
  const table = sql.table(tableName);
  // SKIP LOCKED avoids waiting for a request or for another instance's batch.
  const { numAffectedRows } = await sql`
    DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE expires_at <= now()
      LIMIT ${EXPIRY_BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ))
  `.execute(database);
  return Number(numAffectedRows);
}
