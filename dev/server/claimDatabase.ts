import { sql } from 'kysely';
import type { Database } from '../../server/database/Database';

/**
 * Marks the database as a development database. The dev server prints sign-in codes and has a public
 * TOKEN_SECRET, so it rejects, before migrating, an unmarked database that has users.
 */
export async function claimDatabase(database: Database): Promise<void> {
  const tableNames = (await database.introspection.getTables()).map(
    ({ name }) => name,
  );
  if (tableNames.includes('dev_marker')) {
    return;
  }
  if (
    tableNames.includes('users') &&
    (await database
      .selectFrom('users')
      .select('id')
      .limit(1)
      .executeTakeFirst())
  ) {
    throw new Error(
      'DATABASE_URL names a database with users that `npm run dev` did not create. Use an empty database.',
    );
  }
  await sql`CREATE TABLE dev_marker AS SELECT now() AS claimed_at`.execute(
    database,
  );
}
