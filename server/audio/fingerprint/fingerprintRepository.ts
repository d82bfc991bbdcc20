import { sql, type RawBuilder } from 'kysely';
import { isVisibleToUser } from '../../catalog/songRepository';
import type { Database } from '../../database/Database';
import type { Fingerprint, PeakList } from './Fingerprint';

const MAX_CANDIDATE_COUNT = 60;

/** A song, with the offsets at which landmarks of a clip agree with it. */
export interface MatchCandidate {
  songId: string;
  offsetsFrames: number[];
  peaks: PeakList;
}

interface CandidateRow {
  songId: string;
  offsetsFrames: number[];
  peakFrames: Buffer;
  peakBins: Buffer;
}

/** Stores the fingerprint of a song, unless the song has one. */
export async function insertFingerprint(
  database: Database,
  songId: string,
  { landmarks, peaks }: Fingerprint,
): Promise<void> {
  await sql`
    WITH fingerprint AS (
      INSERT INTO fingerprints (song_id, owner_id, peak_frames, peak_bins)
      SELECT id, owner_id, ${peaks.frames}, ${peaks.bins} FROM songs WHERE id = ${songId}
      ON CONFLICT (song_id) DO NOTHING
      RETURNING id
    )
    INSERT INTO landmarks (hash, frame, fingerprint_id)
    SELECT hash, frame, fingerprint.id
    FROM fingerprint, ${createLandmarkRows(landmarks)} AS landmark (hash, frame)
  `.execute(database);
}

/** Returns the shared songs and songs of `userId` that have the most hashes in common at one offset. */
export async function findMatchCandidates(
  database: Database,
  landmarks: Fingerprint['landmarks'],
  userId: string | null,
): Promise<MatchCandidate[]> {
  const { rows } = await sql<CandidateRow>`
    WITH votes AS (
      SELECT fingerprint_id, landmarks.frame - clip.frame AS offset_frames,
        count(DISTINCT hash) AS vote_count
      FROM ${createLandmarkRows(landmarks)} AS clip (hash, frame)
      JOIN landmarks USING (hash)
      GROUP BY fingerprint_id, offset_frames
      ORDER BY vote_count DESC
    ), candidates AS (
      SELECT fingerprint_id, offset_frames
      FROM votes JOIN fingerprints ON id = fingerprint_id
      WHERE ${isVisibleToUser(userId)}
      ORDER BY vote_count DESC
      LIMIT ${MAX_CANDIDATE_COUNT}
    )
    SELECT song_id, array_agg(offset_frames) AS offsets_frames, peak_frames, peak_bins
    FROM candidates JOIN fingerprints ON id = fingerprint_id
    GROUP BY id
  `.execute(database);
  return rows.map(({ songId, offsetsFrames, peakFrames, peakBins }) => ({
    songId,
    offsetsFrames,
    peaks: {
      frames: convertToUint16Array(peakFrames),
      bins: convertToUint16Array(peakBins),
    },
  }));
}

/** Updates the statistics and the visibility map, which lookups need for an index-only scan. */
export async function vacuumFingerprints(database: Database): Promise<void> {
  await sql`VACUUM (ANALYZE) fingerprints, landmarks`.execute(database);
}

function createLandmarkRows({
  hashes,
  frames,
}: Fingerprint['landmarks']): RawBuilder<unknown> {
  return sql`unnest(${formatArrayLiteral(hashes)}::integer[], ${formatArrayLiteral(frames)}::integer[])`;
}

/** pg would send a typed array as bytea. */
function formatArrayLiteral(values: Int32Array | Uint16Array): string {
  return `{${values.join()}}`;
}

/** Copies `bytes`, because a Buffer may start at an odd offset. */
function convertToUint16Array(bytes: Buffer): Uint16Array {
  return new Uint16Array(new Uint8Array(bytes).buffer);
}
