import type { Database } from '../database/Database';
import { NOW } from '../database/timestamps';

/** Deleting a guest also deletes its connections and jobs. */
export async function deleteExpiredExportRows(
  database: Database,
): Promise<void> {
  for (const table of [
    'exportOwners',
    'exportJobs',
    'exportMatches',
  ] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', NOW).execute();
  }
}
