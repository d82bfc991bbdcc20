import { createDatabase, type Database } from '../database/Database';
import { migrateDatabase } from '../database/migrateDatabase';
import { databaseEnvironmentSchema, parseEnvironment } from '../environment';

/** Runs a `catalog` subcommand on the migrated database at DATABASE_URL. */
export async function runWithDatabase(
  runCommand: (database: Database, databaseUrl: string) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(
    databaseEnvironmentSchema,
    process.env,
  );
  const database = createDatabase(DATABASE_URL);
  try {
    await migrateDatabase(database);
    await runCommand(database, DATABASE_URL);
  } finally {
    await database.destroy();
  }
}
