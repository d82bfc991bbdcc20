import { createDatabase, type Database } from '../database/Database';
import { migrateDatabase } from '../database/migrateDatabase';
import { databaseEnvironmentSchema, parseEnvironment } from '../environment';
import { refreshArtistGraph } from '../neighbours/refreshArtistGraph';
import { refreshArtists } from './artists/refreshArtists';
import { vacuumCatalog } from './summaryRepository';

/** Runs a `catalog` subcommand on the migrated database at DATABASE_URL. */
export async function runCatalogUpdate(
  update: (database: Database, databaseUrl: string) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(
    databaseEnvironmentSchema,
    process.env,
  );
  const database = createDatabase(DATABASE_URL);
  try {
    await migrateDatabase(database);
    await update(database, DATABASE_URL);
    await refreshArtists(database);
    await refreshArtistGraph(database);
    await vacuumCatalog(database);
  } finally {
    await database.destroy();
  }
}
