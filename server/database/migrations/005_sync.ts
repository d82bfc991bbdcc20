import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE change_counters (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      change_number integer NOT NULL
    );

    -- Clients choose ids, so an id is unique only per user. No query reads inside the content, and
    -- json, unlike jsonb, accepts every JavaScript string.
    CREATE TABLE playlists (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      content json,
      size_bytes integer GENERATED ALWAYS AS (coalesce(octet_length(content::text), 0)) STORED,
      share_id text UNIQUE,
      change_number integer NOT NULL,
      PRIMARY KEY (user_id, id)
    );
    CREATE INDEX ON playlists (user_id, change_number);

    CREATE TABLE records (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL,
      id text NOT NULL,
      revision integer NOT NULL,
      value json,
      size_bytes integer GENERATED ALWAYS AS (coalesce(octet_length(value::text), 0)) STORED,
      field_versions json NOT NULL,
      change_number integer NOT NULL,
      PRIMARY KEY (user_id, kind, id)
    );
    CREATE INDEX ON records (user_id, change_number);

    CREATE TABLE mutations (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      accepted_revision integer,
      conflict_copy_id uuid,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, id)
    );
    CREATE INDEX ON mutations (expires_at);
  `.execute(database);
}
