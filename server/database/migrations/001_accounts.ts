import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      display_name text NOT NULL DEFAULT '',
      units text NOT NULL DEFAULT 'metric',
      height_cm double precision,
      default_export text,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE sign_in_codes (
      email_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE refresh_tokens (
      token_hash text PRIMARY KEY,
      session_id uuid REFERENCES sessions ON DELETE SET NULL,
      generation integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON refresh_tokens (session_id);
    CREATE INDEX ON refresh_tokens (expires_at);

    CREATE TABLE identities (
      issuer text NOT NULL,
      subject text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      encrypted_revocation_token text,
      PRIMARY KEY (issuer, subject)
    );
    CREATE INDEX ON identities (user_id);

    CREATE TABLE browser_flows (
      key_hash text PRIMARY KEY,
      client text NOT NULL,
      verifier_hash text NOT NULL,
      encrypted_payload text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    -- Unlogged, because every request writes here and a crash only restarts the current windows.
    CREATE UNLOGGED TABLE rate_limits (
      key text PRIMARY KEY,
      request_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `.execute(database);
}
