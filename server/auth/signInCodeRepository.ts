import {
  MAX_CODE_ATTEMPT_COUNT,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '../../model/auth';
import type { Database } from '../database/Database';
import { getExpiryTime, NOW } from '../database/timestamps';

/** Stores the code of an address, and replaces its previous one. */
export async function saveCode(
  database: Database,
  emailHash: string,
  codeHash: string,
): Promise<void> {
  const values = {
    codeHash,
    attemptCount: 0,
    expiresAt: getExpiryTime(SIGN_IN_CODE_LIFETIME_MIN * 60),
  };
  await database
    .insertInto('signInCodes')
    .values({ emailHash, ...values })
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(values))
    .execute();
}

/**
 * Uses one attempt, atomically, so that concurrent requests cannot exceed the limit.
 * Returns false when the address has no unexpired code with attempts left.
 */
export async function consumeAttempt(
  database: Database,
  emailHash: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set(builder => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAX_CODE_ATTEMPT_COUNT)
    .where('expiresAt', '>', NOW)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Deletes the code if `codeHash` matches. Of concurrent calls, only one returns true. */
export async function consumeCode(
  database: Database,
  emailHash: string,
  codeHash: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
