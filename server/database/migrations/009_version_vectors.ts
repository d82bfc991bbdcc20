import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE records ADD vector jsonb NOT NULL DEFAULT '{}';
    ALTER TABLE playlists ADD vector jsonb NOT NULL DEFAULT '{}', ADD revision integer;

    -- The json operators fail on a title with a null character or an unpaired surrogate.
    UPDATE playlists SET revision = substring(content::text FROM '"revision":([0-9]+)')::integer;

    -- The existing edits count as those of one epoch. A deleted playlist includes all of them.
    UPDATE records SET vector = jsonb_build_object('initial', revision);
    UPDATE playlists SET vector = jsonb_build_object('initial', coalesce(revision, 2147483647));
  `.execute(database);
}
