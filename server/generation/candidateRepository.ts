import { sql, type RawBuilder } from 'kysely';
import {
  MAX_SHORT_SONG_DURATION_S,
  type ArtistQuery,
  type PersonalQuery,
  type SampleQuery,
  type SongSummary,
} from '../../domain/playlist/SongSource';
import type { Song } from '../../model/song';
import { isVisibleToUser, SONG_COLUMNS } from '../catalog/songRepository';
import type { Database } from '../database/Database';

/** The predicate of the partial indexes. */
const IS_SHARED_CANDIDATE = sql.raw(
  'is_playlist_eligible AND owner_id IS NULL',
);

const SONG_FIELDS = createFieldList(
  SONG_COLUMNS.filter(column => column !== 'ownerId'),
);
const SUMMARY_FIELDS = createFieldList([
  'id',
  'artistIds',
  'workKey',
  'genres',
  'bpm',
  'beatDivision',
  'year',
  'explicit',
  'isRated',
]);

export function sampleSongs(
  database: Database,
  query: SampleQuery,
): Promise<Song[]> {
  return selectFields(database, SONG_FIELDS, createSampleRows(query));
}

export function sampleSongSummaries(
  database: Database,
  query: SampleQuery,
): Promise<SongSummary[]> {
  return selectFields(database, SUMMARY_FIELDS, createSampleRows(query));
}

/**
 * For each bucket, reads one index range after another in the order of `SampleQuery`, and stops at
 * the bucket's limit. It reads no row that it does not return, whatever the size of the catalogue.
 */
function createSampleRows(query: SampleQuery): RawBuilder<unknown> {
  const { buckets, popularityBands, startId } = query;
  const tiers = popularityBands.flatMap(popularityBand =>
    [true, false].map(verified => ({ verified, popularityBand })),
  );
  return sql`
    SELECT sample.*
    FROM unnest(
      ${buckets.map(bucket => bucket.bpmBucket)}::integer[],
      ${buckets.map(bucket => bucket.limit)}::integer[]
    ) AS bucket (bpm_bucket, row_limit)
    CROSS JOIN LATERAL (
      SELECT song.*
      FROM unnest(
        ${tiers.map(tier => tier.verified)}::boolean[],
        ${tiers.map(tier => tier.popularityBand)}::smallint[]
      ) WITH ORDINALITY AS tier (verified, popularity_band)
      CROSS JOIN LATERAL (
        ${createIndexScan(query, sql`id >= ${startId}`)}
        UNION ALL
        ${createIndexScan(query, sql`id < ${startId}`)}
      ) AS song
      ORDER BY tier.ordinality
      LIMIT bucket.row_limit
    ) AS sample
  `;
}

/** Reads one index range for each artist and tempo range. */
export function findArtistSongs(
  database: Database,
  { bpmRanges, limit, artistIds, genres, decades, minEnergy }: ArtistQuery,
): Promise<Song[]> {
  const conditions = [
    IS_SHARED_CANDIDATE,
    sql`(energy IS NULL OR energy >= ${minEnergy})`,
  ];
  if (genres.length > 0) {
    conditions.push(sql`genres && ${genres}`);
  }
  if (decades.length > 0) {
    conditions.push(sql`year / 10 * 10 = ANY(${decades})`);
  }
  // The inner ORDER BY makes the planner scan the artist index, and not whole tempo ranges.
  return selectFields(
    database,
    SONG_FIELDS,
    sql`
      SELECT * FROM (
        SELECT song.*, row_number() OVER (PARTITION BY bpm_bucket ORDER BY artist.ordinality, song.id)
        FROM unnest(
          ${bpmRanges.map(range => range.minBpm)}::real[],
          ${bpmRanges.map(range => range.maxBpm)}::real[]
        ) AS bpm_range (min_bpm, max_bpm)
        CROSS JOIN unnest(${artistIds}::text[]) WITH ORDINALITY AS artist (id)
        CROSS JOIN LATERAL (
          SELECT * FROM songs
          WHERE artist_ids[1] COLLATE "C" = artist.id AND bpm BETWEEN min_bpm AND max_bpm
            AND ${sql.join(conditions, sql` AND `)}
          ORDER BY bpm
        ) AS song
      ) AS numbered_song
      WHERE row_number <= ${limit}
    `,
  );
}

export async function findWorkKeys(
  database: Database,
  songIds: string[],
  userId: string | null,
): Promise<string[]> {
  if (songIds.length === 0) {
    return [];
  }
  const { rows } = await sql<{ workKeys: string[] | null }>`
    SELECT json_agg(work_key) AS work_keys FROM songs
    WHERE id IN (SELECT unnest(${songIds}::uuid[])) AND ${isVisibleToUser(userId)}
  `.execute(database);
  return rows[0].workKeys ?? [];
}

export async function findPersonalSongs(
  database: Database,
  { bpmBuckets, artistIds, songIds, songLimit }: PersonalQuery,
  userId: string | null,
): Promise<Song[]> {
  if (artistIds.length === 0 && songIds.length === 0 && userId === null) {
    return [];
  }
  // With bpm_bucket in place of floor(bpm), the planner could read those buckets' whole index ranges.
  const isInBuckets = sql`floor(bpm) = ANY(${bpmBuckets})`;
  // `songIds` is joined, because planning `id = ANY` takes long for thousands of ids.
  return selectFields(
    database,
    SONG_FIELDS,
    sql`
      SELECT * FROM songs
      WHERE ${isInBuckets} AND (
        (${IS_SHARED_CANDIDATE} AND artist_ids && ${artistIds})
        OR (is_playlist_eligible AND owner_id = ${userId})
      )
      UNION ALL (
        SELECT songs.* FROM unnest(${songIds}::uuid[]) WITH ORDINALITY AS listed (song_id)
        JOIN songs ON id = song_id AND ${isInBuckets} AND ${IS_SHARED_CANDIDATE}
        ORDER BY listed.ordinality
        LIMIT ${songLimit}
      )
    `,
  );
}

function createIndexScan(
  { buckets, genre, shortSongsOnly }: SampleQuery,
  idCondition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const conditions = [IS_SHARED_CANDIDATE, idCondition];
  if (genre !== null) {
    conditions.push(sql`${genre} = ANY(genres)`);
  }
  if (shortSongsOnly) {
    conditions.push(sql`duration_s <= ${MAX_SHORT_SONG_DURATION_S}`);
  }
  // A constant limit, unlike bucket.row_limit, tells the planner that few rows are read.
  return sql`(
    SELECT * FROM songs
    WHERE (bpm_bucket, verified, popularity_band) = (bucket.bpm_bucket, tier.verified, tier.popularity_band)
      AND ${sql.join(conditions, sql` AND `)}
    ORDER BY id
    LIMIT ${Math.max(0, ...buckets.map(bucket => bucket.limit))}
  )`;
}

/** Returns `rows` as one JSON value, which decodes several times faster than separate rows. */
async function selectFields<Item>(
  database: Database,
  fields: RawBuilder<unknown>,
  rows: RawBuilder<unknown>,
): Promise<Item[]> {
  const result = await sql<{ songs: Item[] | null }>`
    SELECT json_agg(song) AS songs FROM (SELECT ${fields} FROM (${rows}) AS song_row) AS song
  `.execute(database);
  return result.rows[0].songs ?? [];
}

/** The list is raw, because CamelCasePlugin would convert its aliases too, and do so for every query. */
function createFieldList(columns: (keyof Song)[]): RawBuilder<unknown> {
  const fields = columns.map(
    column => `${column.replace(/[A-Z]/g, '_$&').toLowerCase()} AS "${column}"`,
  );
  return sql.raw(`${fields.join(', ')}, owner_id IS NOT NULL AS "isPrivate"`);
}
