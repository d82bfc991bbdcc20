import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE export_owners (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
      guest_token_hash text UNIQUE,
      expires_at timestamptz,
      CHECK (num_nonnulls(user_id, guest_token_hash) = 1),
      CHECK ((guest_token_hash IS NULL) = (expires_at IS NULL))
    );
    CREATE INDEX ON export_owners (expires_at);

    CREATE TABLE export_connections (
      owner_id uuid NOT NULL REFERENCES export_owners ON DELETE CASCADE,
      service text NOT NULL,
      encrypted_credentials text,
      PRIMARY KEY (owner_id, service)
    );

    CREATE TABLE export_jobs (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL,
      service text NOT NULL,
      title text NOT NULL,
      description text NOT NULL,
      tracks jsonb NOT NULL,
      status text NOT NULL DEFAULT 'running',
      failure text,
      progress jsonb NOT NULL,
      error_count integer NOT NULL DEFAULT 0,
      resume_at timestamptz NOT NULL DEFAULT now(),
      run_id uuid,
      expires_at timestamptz NOT NULL,
      FOREIGN KEY (owner_id, service) REFERENCES export_connections ON DELETE CASCADE
    );
    CREATE INDEX ON export_jobs (owner_id, service);
    CREATE INDEX ON export_jobs (expires_at);

    CREATE TABLE export_matches (
      key text PRIMARY KEY,
      remote_song_id text,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON export_matches (expires_at);

    CREATE TABLE export_pauses (
      service text PRIMARY KEY,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE export_quotas (
      service text PRIMARY KEY,
      day text NOT NULL,
      unit_count integer NOT NULL
    );
  `.execute(database);
}
