import { NO_TASTE, type GenerateRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import { createRandom } from '../math/createRandom';
import { CandidatePool } from './CandidatePool';
import { CandidateRanker } from './CandidateRanker';
import {
  addShortSongStrata,
  getTempoDemands,
  planSampleSizes,
  planStrata,
} from './samplePlan';
import type { SongSource } from './SongSource';
import { createTempoRule, type TempoRule } from './tempoMatching';
import { getSegments } from './TempoTarget';

/** The songs that a request refers to by id. */
export interface RequestSongs {
  /** New tracks sound like these. */
  seedSongs: Song[];
  /** No version of these is added. */
  excludedSongs: Song[];
}

/** What selection, scoring and scheduling share during one request. */
export interface GenerationContext {
  request: GenerateRequest;
  tempoRule: TempoRule;
  pool: CandidatePool;
  ranker: CandidateRanker;
}

/** Reads the first sample of candidates, which is enough for most requests. */
export async function createGenerationContext(
  source: SongSource,
  request: GenerateRequest,
  { seedSongs, excludedSongs }: RequestSongs,
): Promise<GenerationContext> {
  const { tuning, taste = NO_TASTE } = request;
  const blockedSongs = await source.findSongs(taste.blockedSongIds);
  const random = createRandom(request.randomSeed);
  const tempoRule = createTempoRule(request, tuning);
  const strata = planStrata(tuning, seedSongs, random);
  const pool = new CandidatePool({
    source,
    tuning,
    strata: getSegments(request) ? addShortSongStrata(strata) : strata,
    taste,
    excludedSongs: [...excludedSongs, ...blockedSongs],
  });
  await pool.loadBuckets(planSampleSizes(getTempoDemands(request), tempoRule));
  const ranker = new CandidateRanker(request, seedSongs, random);
  return { request, tempoRule, pool, ranker };
}
