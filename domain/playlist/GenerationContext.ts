import { NO_TASTE, type GenerateRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import { createRandom } from '../math/createRandom';
import { findArtistAffinities } from './ArtistAffinities';
import { CandidatePool } from './CandidatePool';
import { CandidateRanker } from './CandidateRanker';
import { ListenerFit } from './ListenerFit';
import {
  addShortSongStrata,
  planFirstSample,
  planSampleSizes,
  planStrata,
} from './samplePlan';
import type { SongSource } from './SongSource';
import { getTempoDemands } from './tempoDemands';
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
  listenerFit: ListenerFit;
  ranker: CandidateRanker;
  /** The works of the user's last few playlists. */
  recentWorkKeys: Set<string>;
}

/** Reads the first sample of candidates, which is enough for most requests. */
export async function createGenerationContext(
  source: SongSource,
  request: GenerateRequest,
  { seedSongs, excludedSongs }: RequestSongs,
): Promise<GenerationContext> {
  const { tuning, taste = NO_TASTE } = request;
  const random = createRandom(request.randomSeed);
  const tempoRule = createTempoRule(request, tuning);
  const strata = planStrata(tuning, seedSongs, random);
  const [affinities, blockedWorkKeys, recentWorkKeys] = await Promise.all([
    findArtistAffinities(source, request, seedSongs, random),
    source.findWorkKeys(taste.blockedSongIds),
    source.findWorkKeys(taste.recentSongIds),
  ]);
  const pool = new CandidatePool({
    source,
    tuning,
    taste,
    strata: getSegments(request) ? addShortSongStrata(strata) : strata,
    excludedWorkKeys: new Set([
      ...excludedSongs.map(song => song.workKey),
      ...blockedWorkKeys,
    ]),
  });
  await pool.loadBuckets(
    planSampleSizes(getTempoDemands(request), tempoRule),
    planFirstSample(request, tempoRule, affinities, random),
  );
  const listenerFit = new ListenerFit(request, seedSongs, affinities);
  return {
    request,
    tempoRule,
    pool,
    listenerFit,
    ranker: new CandidateRanker(request, listenerFit, random),
    recentWorkKeys: new Set(recentWorkKeys),
  };
}
