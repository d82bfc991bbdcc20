import { sql, type RawBuilder } from 'kysely';
import type { SampleQuery } from '../../domain/playlist/SongSource';
import type { Song } from '../../model/song';
import {
  convertRowToSong,
  SONG_COLUMNS,
  type SongRow,
} from '../catalog/songRepository';
import type { Database } from '../database/Database';

const COLUMNS = sql.join(SONG_COLUMNS.map(column => sql.ref(column)));
/** The predicate of the partial indexes. */
const IS_SHARED_CANDIDATE = sql`is_playlist_eligible AND owner_id IS NULL`;

export async function sampleSongs(
  database: Database,
  query: SampleQuery,
): Promise<Song[]> {
  const { buckets, genre, popularityBands, startId } = query;
  const bpmBuckets = buckets.map(bucket => bucket.bpmBucket);
  const limits = buckets.map(bucket => bucket.limit);
  const hasGenre = genre === null ? sql`true` : sql`${genre} = ANY(genres)`;
  const scanIndex = (
    idCondition: RawBuilder<unknown>,
  ): RawBuilder<unknown> => sql`
    SELECT * FROM songs
    WHERE ${IS_SHARED_CANDIDATE} AND ${hasGenre}
      AND bpm_bucket = bucket.bpm_bucket
      AND verified = tier.verified
      AND popularity_band = tier.popularity_band
      AND ${idCondition}
    ORDER BY id LIMIT ${Math.max(...limits)}
  `;
  const tiers = [true, false].flatMap(verified =>
    popularityBands.map(band => ({ verified, band })),
  );
  const { rows } = await sql<SongRow>`
    SELECT ${COLUMNS}
    FROM unnest(${bpmBuckets}::integer[], ${limits}::integer[]) AS bucket (bpm_bucket, row_limit),
    LATERAL (
      SELECT song.*
      FROM unnest(${tiers.map(tier => tier.verified)}::boolean[], ${tiers.map(tier => tier.band)}::smallint[]) WITH ORDINALITY AS tier (verified, popularity_band),
      LATERAL ((${scanIndex(sql`id >= ${startId}`)}) UNION ALL (${scanIndex(sql`id < ${startId}`)})) AS song
      ORDER BY tier.ordinality
      LIMIT bucket.row_limit
    ) AS sample
  `.execute(database);
  return rows.map(convertRowToSong);
}

export async function findPersonalSongs(
  database: Database,
  bpmBuckets: number[],
  artistIds: string[],
  userId: string | null,
): Promise<Song[]> {
  if (artistIds.length === 0 && userId === null) {
    return [];
  }
  const { rows } = await sql<SongRow>`
    SELECT ${COLUMNS} FROM songs
    WHERE (${IS_SHARED_CANDIDATE} AND artist_ids && ${artistIds} OR is_playlist_eligible AND owner_id = ${userId})
      AND floor(bpm) = ANY(${bpmBuckets})
  `.execute(database);
  return rows.map(convertRowToSong);
}
