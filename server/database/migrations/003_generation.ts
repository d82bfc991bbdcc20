import { sql, type Kysely } from 'kysely';

/** A genre that is added later needs its own index in a new migration. */
const GENRE_IDS = [
  'pop',
  'rock',
  'hip-hop',
  'dance',
  'electronic',
  'indie',
  'soul',
  'latin',
  'metal',
  'punk',
  'country',
  'reggae',
  'asian-pop',
  'folk',
  'jazz',
  'world',
  'gospel',
  'chill',
  'classical',
];

const SAMPLE_ORDER = sql`(bpm_bucket, verified, popularity_band, id)`;
const IS_SHARED_CANDIDATE = sql`is_playlist_eligible AND owner_id IS NULL`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE songs
      ADD bpm_bucket integer GENERATED ALWAYS AS (floor(bpm)) STORED,
      ADD popularity_band smallint GENERATED ALWAYS AS (
        width_bucket(coalesce(popularity, 50), ARRAY[1, 25, 45, 60, 70, 85])
      ) STORED;

    CREATE INDEX songs_sample_idx ON songs ${SAMPLE_ORDER} WHERE ${IS_SHARED_CANDIDATE};
    CREATE INDEX songs_sample_short_idx ON songs ${SAMPLE_ORDER}
      WHERE ${IS_SHARED_CANDIDATE} AND duration_s <= 125;
    CREATE INDEX ON songs USING gin (artist_ids) WHERE ${IS_SHARED_CANDIDATE};
  `.execute(database);

  // A GIN index on genres has no order, so it would read every song of a genre to sample a few.
  for (const genreId of GENRE_IDS) {
    const indexName = `songs_sample_${genreId.replace('-', '_')}_idx`;
    await sql`
      CREATE INDEX ${sql.id(indexName)} ON songs ${SAMPLE_ORDER}
      WHERE ${IS_SHARED_CANDIDATE} AND ${sql.lit(genreId)} = ANY(genres)
    `.execute(database);
  }
}
