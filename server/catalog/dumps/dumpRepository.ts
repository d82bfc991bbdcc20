/** Stages the dumps in temporary tables. COPY and cursors need a pg client, which Kysely hides. */
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { DumpFile, DumpName } from './findDumpFiles';

const BATCH_ROW_COUNT = 2000;
const CSV_FORMAT = 'FORMAT csv, HEADER match';

/** The columns of each file, as its publisher names them. */
const STAGING_TABLES: Record<DumpName, { columns: string; format: string }> = {
  rhythm: {
    columns: `mbid uuid, submission_offset text, bpm real,
      bpm_histogram_first_peak_bpm_mean text, bpm_histogram_first_peak_bpm_median text,
      bpm_histogram_second_peak_bpm_mean text, bpm_histogram_second_peak_bpm_median text,
      danceability text, onset_rate text`,
    format: CSV_FORMAT,
  },
  canonical: {
    columns: `id text, artist_credit_id text, artist_mbids text, artist_credit_name text,
      release_mbid text, release_name text, recording_mbid uuid, recording_name text,
      combined_lookup text, score bigint`,
    format: CSV_FORMAT,
  },
  redirect: {
    columns:
      'recording_mbid uuid, canonical_recording_mbid uuid, canonical_release_mbid text',
    format: CSV_FORMAT,
  },
  recording: {
    columns: `id text, gid uuid, name text, artist_credit text, length integer, comment text,
      edits_pending text, last_updated text, video text`,
    format: 'FORMAT text',
  },
};

/**
 * A song's tempo is the median of its canonical recording's own submissions. Redirected recordings
 * can be live versions, so they count only when it has none. The discrete median never averages a
 * tempo with its double.
 */
const JOIN_QUERY = `
  WITH submissions AS (
    SELECT coalesce(canonical_recording_mbid, mbid) AS canonical_mbid, mbid, bpm
    FROM dump_rhythm LEFT JOIN dump_redirect ON recording_mbid = mbid
    WHERE bpm > 0 AND bpm < 'Infinity'
  ), tempos AS (
    SELECT canonical_mbid, coalesce(
      percentile_disc(0.5) WITHIN GROUP (ORDER BY bpm) FILTER (WHERE mbid = canonical_mbid),
      percentile_disc(0.5) WITHIN GROUP (ORDER BY bpm)
    ) AS bpm
    FROM submissions GROUP BY canonical_mbid
  )
  SELECT DISTINCT ON (canonical_mbid)
    canonical_mbid AS "recordingId",
    coalesce(recording_name, '') AS title,
    coalesce(artist_credit_name, '') AS artist,
    bpm,
    nullif(round(length / 1000.0), 0)::integer AS "durationS"
  FROM tempos
  JOIN dump_canonical ON recording_mbid = canonical_mbid
  LEFT JOIN dump_recording ON gid = canonical_mbid
  ORDER BY canonical_mbid, score`;

export interface DumpRecording {
  recordingId: string;
  title: string;
  artist: string;
  bpm: number;
  durationS: number | null;
}

export async function stageDumpFile(
  client: pg.Client,
  { name, filePath }: DumpFile,
): Promise<void> {
  const { columns, format } = STAGING_TABLES[name];
  await client.query(`CREATE TEMPORARY TABLE dump_${name} (${columns})`);
  try {
    await pipeline(
      createReadStream(filePath),
      client.query(copyFrom(`COPY dump_${name} FROM STDIN (${format})`)),
    );
  } catch (cause) {
    const { message, where = 'no line' } = cause as pg.DatabaseError;
    throw new Error(`Cannot load ${filePath}: ${message} (${where})`, {
      cause,
    });
  }
  await client.query(`ANALYZE dump_${name}`);
}

/** Yields the join of the staged files in batches. */
export async function* readJoinedRecordings(
  client: pg.Client,
): AsyncGenerator<DumpRecording[]> {
  // Every row is fetched, so the plan is chosen for total cost. WITH HOLD keeps no snapshot open,
  // which would block vacuuming for the duration of the load.
  await client.query('SET cursor_tuple_fraction = 1');
  await client.query(`DECLARE recordings CURSOR WITH HOLD FOR ${JOIN_QUERY}`);
  while (true) {
    const { rows } = await client.query<DumpRecording>(
      `FETCH ${BATCH_ROW_COUNT} FROM recordings`,
    );
    if (rows.length === 0) {
      return;
    }
    yield rows;
  }
}
