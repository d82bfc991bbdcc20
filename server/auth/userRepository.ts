import type { Selectable } from 'kysely';
import type { User } from '../../model/user';
import type { Database } from '../database/Database';
import type { AuthTables } from './AuthTables';
import { extendSignUpPeriod } from './signUpPeriodRepository';

/** Returns the user with `email`, and creates one named `displayName` if there is none. */
export async function findOrCreateUser(
  database: Database,
  email: string,
  displayName = '',
): Promise<User> {
  const row = await database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  return convertToUser(row ?? (await insertUser(database, email, displayName)));
}

function insertUser(
  database: Database,
  email: string,
  displayName: string,
): Promise<Selectable<AuthTables['users']>> {
  return database.transaction().execute(async transaction => {
    const createdAt = await extendSignUpPeriod(transaction);
    // DO NOTHING would return no row for a user that a concurrent request created.
    return transaction
      .insertInto('users')
      .values({ email, displayName, createdAt })
      .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function findUserByIdentity(
  database: Database,
  issuer: string,
  subject: string,
): Promise<User | null> {
  const row = await database
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return row ? convertToUser(row) : null;
}

/** Locks the user's row until `transaction` ends. Returns false when the account no longer exists. */
export async function lockUser(
  transaction: Database,
  userId: string,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row !== undefined;
}

/** Every table with user data references `users` with ON DELETE CASCADE. */
export async function deleteUser(
  database: Database,
  userId: string,
): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

function convertToUser(row: Selectable<AuthTables['users']>): User {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
