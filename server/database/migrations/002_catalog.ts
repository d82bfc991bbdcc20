import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE songs (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid REFERENCES users ON DELETE CASCADE,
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
      is_playlist_eligible boolean NOT NULL,
      preview_url text,
      audio_url text,
      art_url text,
      first_beat_s real,
      preview_first_beat_s real
    );
    CREATE INDEX ON songs (owner_id) WHERE owner_id IS NOT NULL;
  `.execute(database);
}
