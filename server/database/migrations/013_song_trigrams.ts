import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE INDEX songs_trigram_idx ON songs
      USING gin (search_name gin_trgm_ops, (search_name || ' ' || artist_ids[1]) gin_trgm_ops)
      WHERE popularity >= 60
  `.execute(database);
}
