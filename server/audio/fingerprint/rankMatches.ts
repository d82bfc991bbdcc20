import type { Database } from '../../database/Database';
import { AlignmentScorer } from './AlignmentScorer';
import type { Fingerprint } from './Fingerprint';
import { findMatchCandidates } from './fingerprintRepository';

export interface Match {
  songId: string;
  score: number;
}

/** Returns the candidates for `clip` that `userId` may see, best first, whatever their score. */
export async function rankMatches(
  database: Database,
  clip: Fingerprint,
  userId: string | null,
): Promise<Match[]> {
  const candidates = await findMatchCandidates(
    database,
    clip.landmarks,
    userId,
  );
  const scorer = new AlignmentScorer(clip.peaks);
  return candidates
    .map(({ songId, offsetsFrames, peaks }) => ({
      songId,
      score: Math.max(
        ...offsetsFrames.map(offset => scorer.scoreAlignment(peaks, offset)),
      ),
    }))
    .sort((a, b) => b.score - a.score);
}
