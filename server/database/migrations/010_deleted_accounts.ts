import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE deleted_accounts (
      user_id_hash text PRIMARY KEY,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON deleted_accounts (expires_at);
  `.execute(database);
}
