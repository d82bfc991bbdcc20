import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE listening_neighbours (
      artist_id text COLLATE "C" PRIMARY KEY,
      list_count integer NOT NULL,
      neighbours json NOT NULL
    );

    CREATE TABLE artist_neighbours (
      artist_id text COLLATE "C" PRIMARY KEY,
      name text NOT NULL,
      language text NOT NULL,
      genres text[] NOT NULL,
      neighbours json NOT NULL
    );

    CREATE TABLE artist_charts (
      language text,
      genre text,
      artist_ids text[] NOT NULL,
      PRIMARY KEY (language, genre)
    );

    -- Not partial, because the planner ignores the statistics of a partial index.
    CREATE INDEX songs_main_artist_idx ON songs ((artist_ids[1] COLLATE "C"), bpm);
  `.execute(database);
}
