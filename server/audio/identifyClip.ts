import type { Identification } from '../../model/bpm';
import { findSongsByIds } from '../catalog/songRepository';
import type { AudioRouteContext } from './AudioRouteContext';
import { MIN_MATCH_SCORE } from './fingerprint/AlignmentScorer';
import { rankMatches } from './fingerprint/rankMatches';
import type { ReceivedFile } from './receiveFile';

/** Identifies a clip among the shared songs and the uploads of `userId`. */
export async function identifyClip(
  { database, workerPool }: AudioRouteContext,
  userId: string | null,
  { filePath, cancelSignal }: ReceivedFile,
): Promise<Identification> {
  const { fingerprint, tempo } = await workerPool.runJob(
    { name: 'analyzeClip', input: filePath },
    cancelSignal,
  );
  const matches = await rankMatches(database, fingerprint, userId);
  const songIds = matches
    .filter(match => match.score >= MIN_MATCH_SCORE)
    .map(match => match.songId);
  const [song] = await findSongsByIds(database, songIds, userId);
  if (song) {
    return { song, bpm: song.bpm };
  }
  return {
    song: null,
    bpm: tempo?.bpm ?? null,
    alternateBpm: tempo?.isOctaveUncertain ? tempo.alternateBpm : undefined,
  };
}
