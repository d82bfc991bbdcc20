import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE audio_files (
      song_id uuid PRIMARY KEY REFERENCES songs ON DELETE CASCADE,
      content_hash text NOT NULL,
      size_bytes integer NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON audio_files (content_hash);

    CREATE TABLE upload_tombstones (
      song_id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
    );
    CREATE INDEX ON upload_tombstones (owner_id);

    CREATE TABLE fingerprints (
      id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      song_id uuid NOT NULL UNIQUE REFERENCES songs ON DELETE CASCADE,
      owner_id uuid,
      peak_frames bytea NOT NULL,
      peak_bins bytea NOT NULL
    );

    CREATE TABLE landmarks (
      hash integer NOT NULL,
      frame integer NOT NULL,
      fingerprint_id integer NOT NULL REFERENCES fingerprints ON DELETE CASCADE
    );
    CREATE INDEX ON landmarks (hash) INCLUDE (frame, fingerprint_id);
    CREATE INDEX ON landmarks (fingerprint_id);
  `.execute(database);
}
