/**
 * A missing user row does not prove a deletion, because a restored backup lacks the accounts that
 * were created after it. The database therefore records the period of each epoch's sign-ups. A lost
 * account was created outside those periods, and a deleted account needs no row of its own.
 */
import { sql } from 'kysely';
import type { AccountReference } from '../../model/auth';
import type { Database } from '../database/Database';
import { findEpoch } from '../sync/changeRepository';

/** Returns the `createdAt` of a new account. The row lock orders sign-ups until `transaction` ends. */
export async function extendSignUpPeriod(transaction: Database): Promise<Date> {
  const { lastSignUpAt } = await transaction
    .insertInto('signUpPeriods')
    .values({ epoch: await findEpoch(transaction) })
    .onConflict(conflict =>
      conflict
        .column('epoch')
        .doUpdateSet({ lastSignUpAt: sql`clock_timestamp()` }),
    )
    .returning('lastSignUpAt')
    .executeTakeFirstOrThrow();
  return lastSignUpAt;
}

export async function isAccountDeleted(
  database: Database,
  { id, createdAt }: AccountReference,
): Promise<boolean> {
  const period = await database
    .selectFrom('signUpPeriods')
    .select('epoch')
    .where('firstSignUpAt', '<=', new Date(createdAt))
    .where('lastSignUpAt', '>=', new Date(createdAt))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('users').select('id').where('id', '=', id))),
    )
    .executeTakeFirst();
  return period !== undefined;
}
