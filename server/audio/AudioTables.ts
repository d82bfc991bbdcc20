import type { Generated } from 'kysely';
import type { TempoMeasurement } from './songs/TempoMeasurement';

/** The file that an ingested or uploaded song was made from. */
interface AudioFilesTable {
  songId: string;
  /** The SHA-256 of the file, which also names its media directory. */
  contentHash: string;
  /** The total size of the stored media. */
  sizeBytes: number;
  createdAt: Generated<Date>;
}

interface FingerprintsTable {
  id: Generated<number>;
  songId: string;
  /** A copy of the song's owner, so that a lookup does not read the songs table. */
  ownerId: string | null;
  /** Little-endian 16-bit integers. */
  peakFrames: Buffer;
  peakBins: Buffer;
}

export interface AudioTables {
  audioFiles: AudioFilesTable;
  /** Deleted uploads, whose titles stay private in the playlists that still have them. */
  uploadTombstones: { songId: string; ownerId: string };
  tempoMeasurements: TempoMeasurement & { songId: string };
  fingerprints: FingerprintsTable;
  landmarks: { hash: number; frame: number; fingerprintId: number };
}
