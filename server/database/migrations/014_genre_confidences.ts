import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE artists ADD genre_confidences jsonb NOT NULL DEFAULT '{}';
    INSERT INTO stale_artists SELECT id FROM artists ON CONFLICT DO NOTHING;
  `.execute(database);
}
