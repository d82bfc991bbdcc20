import { sql } from 'kysely';
import type { Database } from '../../server/database/Database';

const COLUMNS_BY_TABLE = {
  change_counters: 'user_id, change_number',
  playlists: 'user_id, id, content, share_id, revision, vector, change_number',
  records:
    'user_id, kind, id, revision, vector, value, field_versions, change_number',
  mutations: 'user_id, id, accepted_revision, conflict_copy_id, expires_at',
};

/** Copies the sync tables, replacing any earlier copy. Returns a function that restores them. */
export async function createBackup(database: Database) {
  async function executeForTables(
    createSql: (table: string, columns: string) => string,
  ) {
    const statements = Object.entries(COLUMNS_BY_TABLE).map(
      ([table, columns]) => createSql(table, columns),
    );
    await sql.raw(statements.join(';')).execute(database);
  }

  await executeForTables(
    table =>
      `DROP TABLE IF EXISTS backup_${table}; CREATE TABLE backup_${table} AS TABLE ${table}`,
  );
  return () =>
    executeForTables(
      (table, columns) =>
        `TRUNCATE ${table}; INSERT INTO ${table} (${columns}) SELECT ${columns} FROM backup_${table}`,
    );
}
