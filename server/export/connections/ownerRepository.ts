import type { Database } from '../../database/Database';
import { getExpiryTime, NOW } from '../../database/timestamps';

export async function findUserOwnerId(
  database: Database,
  userId: string,
): Promise<string | null> {
  const owner = await database
    .selectFrom('exportOwners')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return owner?.id ?? null;
}

export async function findGuestOwnerId(
  database: Database,
  guestTokenHash: string,
): Promise<string | null> {
  const owner = await database
    .selectFrom('exportOwners')
    .select('id')
    .where('guestTokenHash', '=', guestTokenHash)
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();
  return owner?.id ?? null;
}

/** Returns the owner's id. */
export async function upsertUserOwner(
  database: Database,
  userId: string,
): Promise<string> {
  const { id } = await database
    .insertInto('exportOwners')
    .values({ userId })
    .onConflict(conflict => conflict.column('userId').doUpdateSet({ userId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns the owner's id. An existing guest gets a new lifetime. */
export async function upsertGuestOwner(
  database: Database,
  guestTokenHash: string,
  lifetimeS: number,
): Promise<string> {
  const expiresAt = getExpiryTime(lifetimeS);
  const { id } = await database
    .insertInto('exportOwners')
    .values({ guestTokenHash, expiresAt })
    .onConflict(conflict =>
      conflict.column('guestTokenHash').doUpdateSet({ expiresAt }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
