import type { Database } from '../database/Database';
import { getExpiryTime, NOW } from '../database/timestamps';
import type { AuthTables } from './AuthTables';

type BrowserFlowRow = Omit<AuthTables['browserFlows'], 'expiresAt'>;

export async function insertFlow(
  database: Database,
  row: BrowserFlowRow,
  lifetimeS: number,
): Promise<void> {
  await database
    .insertInto('browserFlows')
    .values({ ...row, expiresAt: getExpiryTime(lifetimeS) })
    .execute();
}

/** Deletes and returns an unexpired flow. Of concurrent calls, only one gets the row. */
export function consumeFlow(
  database: Database,
  keyHash: string,
): Promise<BrowserFlowRow | undefined> {
  return database
    .deleteFrom('browserFlows')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', NOW)
    .returning(['keyHash', 'client', 'verifierHash', 'encryptedPayload'])
    .executeTakeFirst();
}
