import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

    CREATE TABLE songs (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid REFERENCES users ON DELETE CASCADE,
      identity_hash text COLLATE "C" UNIQUE,
      source text NOT NULL,
      recording_id text,
      isrc text,
      title text NOT NULL,
      artist text NOT NULL,
      artist_ids text[] NOT NULL,
      work_key text NOT NULL,
      genres text[] NOT NULL,
      bpm real NOT NULL,
      verified boolean NOT NULL,
      popularity smallint,
      duration_s integer,
      explicit boolean NOT NULL,
      energy real,
      danceability real,
      valence real,
      acousticness real,
      has_excluded_content boolean NOT NULL,
      is_playlist_eligible boolean NOT NULL,
      preview_url text,
      audio_url text,
      art_url text,
      first_beat_s real,
      preview_first_beat_s real,
      search_name text COLLATE "C" NOT NULL,
      search_words text[] NOT NULL
    );
    CREATE INDEX ON songs (owner_id) WHERE owner_id IS NOT NULL;
    CREATE INDEX ON songs (source) WHERE source = 'seed';
    CREATE INDEX ON songs (search_name, popularity DESC NULLS LAST);

    CREATE TABLE artists (
      id text COLLATE "C" PRIMARY KEY,
      name text NOT NULL,
      popularity smallint,
      search_words text[] NOT NULL
    );

    CREATE TABLE genre_counts (
      genre_id text PRIMARY KEY,
      song_count integer NOT NULL
    );

    CREATE TABLE vocabulary (word text COLLATE "C" PRIMARY KEY);
    CREATE INDEX ON vocabulary USING gin (word gin_trgm_ops);

    CREATE FUNCTION get_popularity_tier(popularity smallint) RETURNS integer
      LANGUAGE sql IMMUTABLE
      AS 'SELECT CASE
        WHEN popularity >= 75 THEN 0
        WHEN popularity >= 60 THEN 1
        WHEN popularity >= 40 THEN 2
        ELSE 3
      END';
  `.execute(database);

  // One full-text index per popularity tier, so that a search for a common word stops after the
  // small indexes of popular rows.
  for (const table of ['songs', 'artists']) {
    for (const tier of [0, 1, 2, 3]) {
      await sql`
        CREATE INDEX ON ${sql.table(table)} USING gin (array_to_tsvector(search_words))
        WHERE get_popularity_tier(popularity) = ${sql.lit(tier)}
      `.execute(database);
    }
  }
}
