import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE songs ADD beat_division smallint;

    CREATE TABLE tempo_measurements (
      song_id uuid PRIMARY KEY REFERENCES songs ON DELETE CASCADE,
      bpm real NOT NULL,
      verified boolean NOT NULL,
      steadiness real,
      beat_division smallint,
      first_beat_s real,
      preview_first_beat_s real,
      full_beats jsonb,
      preview_beats jsonb
    );

    INSERT INTO tempo_measurements (song_id, bpm, verified, first_beat_s, preview_first_beat_s)
    SELECT id, bpm, verified, first_beat_s, preview_first_beat_s
    FROM songs JOIN audio_files ON song_id = id
    WHERE first_beat_s IS NOT NULL;

    -- The content filter does not apply to a user's own music.
    UPDATE songs
    SET has_excluded_content = false, is_playlist_eligible = duration_s BETWEEN 60 AND 600
    WHERE owner_id IS NOT NULL AND has_excluded_content;
  `.execute(database);
}
