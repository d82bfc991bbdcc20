/**
 * A device without a valid token learns of an account's deletion from its tombstone. A missing user
 * row is no proof, because a restored backup lacks the accounts that were created after it.
 */
import { createHash } from 'node:crypto';
import type { Database } from '../database/Database';
import { getExpiryTime } from '../database/timestamps';

const TOMBSTONE_LIFETIME_S = 2 * 365 * 24 * 3600;

export async function insertAccountTombstone(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .insertInto('deletedAccounts')
    .values({
      userIdHash: hashUserId(userId),
      expiresAt: getExpiryTime(TOMBSTONE_LIFETIME_S),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function hasAccountTombstone(
  database: Database,
  userId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('deletedAccounts')
    .select('userIdHash')
    .where('userIdHash', '=', hashUserId(userId))
    .executeTakeFirst();
  return row !== undefined;
}

/** `userId` is random, so the hash needs no key, and stays valid when TOKEN_SECRET changes. */
function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('base64url');
}
