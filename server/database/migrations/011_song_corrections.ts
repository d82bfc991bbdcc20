import { sql, type Kysely } from 'kysely';
import { deriveSongIdentity } from '../../../domain/song/deriveSongIdentity';
import { hasExplicitTitle } from '../../../domain/song/explicitContent';
import { isSeasonalTitle } from '../../../domain/song/playlistEligibility';

const BATCH_ROW_COUNT = 10_000;

interface StoredSong {
  id: string;
  title: string;
  artist: string;
  workKey: string;
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE songs ADD corrections jsonb NOT NULL DEFAULT '{}';

    CREATE TABLE removed_songs (id uuid PRIMARY KEY, identity_hash text COLLATE "C");
    CREATE INDEX ON removed_songs (identity_hash);

    DECLARE stored_songs CURSOR FOR SELECT id, title, artist, work_key FROM songs;
  `.execute(database);

  let songs: StoredSong[];
  do {
    ({ rows: songs } = await sql<StoredSong>`
      FETCH ${sql.lit(BATCH_ROW_COUNT)} FROM stored_songs
    `.execute(database));
    await updateDerivedFields(database, songs);
  } while (songs.length === BATCH_ROW_COUNT);

  await sql`
    CLOSE stored_songs;
    DELETE FROM genre_counts;
    INSERT INTO genre_counts
    SELECT genre_id, count(*) FROM songs, unnest(genres) AS genre_id
    WHERE is_playlist_eligible AND owner_id IS NULL
    GROUP BY genre_id;
  `.execute(database);
}

/** Applies the rules that need only a title and a credit, so that they hold without a new import. */
async function updateDerivedFields(
  database: Kysely<unknown>,
  songs: StoredSong[],
): Promise<void> {
  const changes = songs
    .map(song => ({
      id: song.id,
      workKey: deriveSongIdentity(song).workKey,
      isExplicit: hasExplicitTitle(song.title),
      isSeasonal: isSeasonalTitle(song.title),
    }))
    .filter(
      (change, index) =>
        change.isExplicit ||
        change.isSeasonal ||
        change.workKey !== songs[index].workKey,
    );
  await sql`
    UPDATE songs SET
      work_key = "workKey",
      explicit = explicit OR "isExplicit",
      is_rated = is_rated OR "isExplicit",
      has_excluded_content = has_excluded_content OR ("isSeasonal" AND owner_id IS NULL),
      is_playlist_eligible = is_playlist_eligible AND NOT ("isSeasonal" AND owner_id IS NULL)
    FROM json_to_recordset(${JSON.stringify(changes)})
      AS change (id uuid, "workKey" text, "isExplicit" boolean, "isSeasonal" boolean)
    WHERE songs.id = change.id
  `.execute(database);
}
