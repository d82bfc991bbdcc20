import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE songs
      ADD year smallint,
      ADD beats_per_bar smallint,
      ADD is_rated boolean NOT NULL DEFAULT false,
      ADD labels jsonb NOT NULL DEFAULT '{}';

    ALTER TABLE artists
      ADD genres text[] NOT NULL DEFAULT '{}',
      ADD label_weights jsonb NOT NULL DEFAULT '{}',
      ADD year smallint,
      ADD song_count integer NOT NULL DEFAULT 0;

    CREATE TABLE stale_artists (id text COLLATE "C" PRIMARY KEY);
    INSERT INTO stale_artists SELECT id FROM artists;
  `.execute(database);

  // A missing rating was stored as false, so only true is evidence. An imported genre may have
  // described a playlist, so only the genres from tags become labels.
  await sql`
    UPDATE songs SET
      is_rated = explicit OR source = 'seed',
      labels = CASE
        WHEN source <> 'import' AND genres <> '{}' THEN jsonb_build_object('song', genres)
        ELSE '{}'
      END
    WHERE explicit OR (source <> 'import' AND genres <> '{}')
  `.execute(database);
}
