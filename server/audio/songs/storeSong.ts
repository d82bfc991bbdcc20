import path from 'node:path';
import { calculateSum } from '../../../domain/math/statistics';
import { convertToStoredName } from '../../../domain/song/storedName';
import { ApiError } from '../../../model/errors';
import type { SongInput } from '../../catalog/createSongRow';
import { saveSongs } from '../../catalog/saveSongs';
import type { Database } from '../../database/Database';
import { createMediaUrl } from '../../media/mediaRoutes';
import type {
  MediaFile,
  MediaLocation,
  MediaStore,
} from '../../media/MediaStore';
import { insertFingerprint } from '../fingerprint/fingerprintRepository';
import { upsertAudioFile } from './audioFileRepository';
import type { PreparedSong } from './prepareSong';
import { upsertTempoMeasurement } from './tempoRepository';

export interface SourceFile extends MediaLocation {
  /** Titles an untagged file. */
  fileName: string;
}

/**
 * Stores a song with its fingerprint and media, and returns its id. The media is written last, so
 * that a failure to write it rolls `transaction` back.
 */
export async function storeSong(
  transaction: Database,
  mediaStore: MediaStore,
  song: PreparedSong,
  sourceFile: SourceFile,
): Promise<string> {
  const {
    songIds: [songId],
  } = await saveSongs(transaction, [createSongInput(song, sourceFile)]);
  const { contentHash } = sourceFile;
  const isStored = await upsertAudioFile(transaction, {
    songId,
    contentHash,
    sizeBytes: sumMediaBytes(song),
  });
  if (!isStored) {
    throw new ApiError(
      'conflict',
      'Another file with this title and artist is already in the catalogue.',
    );
  }
  if (song.measurement) {
    await upsertTempoMeasurement(transaction, songId, song.measurement);
  }
  await insertFingerprint(transaction, songId, song.fingerprint);
  await mediaStore.saveFiles(sourceFile, listMediaFiles(song));
  return songId;
}

export function sumMediaBytes(song: PreparedSong): number {
  return calculateSum(listMediaFiles(song).map(file => file.bytes.length));
}

function listMediaFiles({
  preview,
  fullLength,
  cover,
}: PreparedSong): MediaFile[] {
  return [preview, fullLength, cover].filter(file => file !== null);
}

function createSongInput(
  song: PreparedSong,
  sourceFile: SourceFile,
): SongInput {
  const { tags, preview, fullLength, cover } = song;
  return {
    ...song.tempo,
    source: sourceFile.ownerId ? 'upload' : 'ingest',
    ownerId: sourceFile.ownerId,
    title:
      convertToStoredName(tags.title) ||
      convertToStoredName(path.parse(sourceFile.fileName).name) ||
      'Untitled',
    artist: convertToStoredName(tags.artist),
    genres: tags.genres,
    year: tags.year,
    explicit: tags.isExplicit,
    isrc: tags.isrc,
    durationS: Math.max(1, Math.round(song.durationS)),
    energy: song.energy,
    previewUrl: createMediaUrl(sourceFile, preview.name),
    audioUrl: fullLength && createMediaUrl(sourceFile, fullLength.name),
    artUrl: cover && createMediaUrl(sourceFile, cover.name),
  };
}
