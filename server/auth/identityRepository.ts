import { sql } from 'kysely';
import type { Database } from '../database/Database';
import type { AuthTables } from './AuthTables';

type IdentityRow = AuthTables['identities'];

/** An identity that is already linked keeps its user, and gets the newer revocation token. */
export async function saveIdentity(
  database: Database,
  row: IdentityRow,
): Promise<void> {
  await database
    .insertInto('identities')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['issuer', 'subject']).doUpdateSet({
        encryptedRevocationToken: sql`coalesce(excluded.encrypted_revocation_token, identities.encrypted_revocation_token)`,
      }),
    )
    .execute();
}

export function findIdentities(
  database: Database,
  userId: string,
): Promise<IdentityRow[]> {
  return database
    .selectFrom('identities')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
}
