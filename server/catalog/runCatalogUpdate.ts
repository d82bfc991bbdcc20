import type { Database } from '../database/Database';
import { refreshArtistGraph } from '../neighbours/refreshArtistGraph';
import { refreshArtists } from './artists/refreshArtists';
import { runWithDatabase } from './runWithDatabase';
import { vacuumCatalog } from './summaryRepository';

/** Runs a subcommand that writes in bulk, and then refreshes all that derives from the songs. */
export function runCatalogUpdate(
  update: (database: Database, databaseUrl: string) => Promise<void>,
): Promise<void> {
  return runWithDatabase(async (database, databaseUrl) => {
    await update(database, databaseUrl);
    await refreshArtists(database);
    await refreshArtistGraph(database);
    await vacuumCatalog(database);
  });
}
