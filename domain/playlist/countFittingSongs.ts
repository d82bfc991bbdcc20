import {
  MAX_FITTING_SONG_COUNT,
  NO_TASTE,
  type SongCountRequest,
  type SongCountResponse,
} from '../../model/generation';
import { MAX_BPM, MIN_BPM } from '../../model/tempo';
import { createRandom } from '../math/createRandom';
import { CandidatePool } from './CandidatePool';
import { planStrata } from './samplePlan';
import type { SongSource, SongSummary } from './SongSource';
import { getTempoDemands } from './tempoDemands';
import {
  createTempoRule,
  findSongMatchedBpm,
  getMatchingBuckets,
  type BpmRange,
} from './tempoMatching';

const FULL_RANGE: BpmRange = { minBpm: MIN_BPM, maxBpm: MAX_BPM };
/** About half of the buckets are empty, and the songs of the outer ones may not match. */
const FIRST_SAMPLE_SIZE = 3.5 * MAX_FITTING_SONG_COUNT;

/** Counts the songs that generation could use at the requested tolerance. Versions of a song count once. */
export async function countFittingSongs(
  source: SongSource<SongSummary>,
  { tuning, taste = NO_TASTE, target }: SongCountRequest,
): Promise<SongCountResponse> {
  const rule = createTempoRule(target, tuning);
  const ranges = target ? getTempoDemands(target) : [FULL_RANGE];
  const buckets = getMatchingBuckets(ranges, rule);
  const pool = new CandidatePool({
    source,
    tuning,
    taste,
    // The order of a sample does not change the count, so one end of the popularity scale is enough.
    strata: planStrata({ ...tuning, popularity: -100 }, [], createRandom(0)),
    excludedWorkKeys: new Set(
      await source.findWorkKeys([
        ...tuning.seedSongIds,
        ...taste.blockedSongIds,
      ]),
    ),
  });

  function listFittingSongs(): SongSummary[] {
    return buckets
      .flatMap(bucket => pool.getSongs(bucket))
      .filter(song =>
        ranges.some(range => findSongMatchedBpm(song, range, rule) !== null),
      );
  }

  const sampleSize = Math.ceil(FIRST_SAMPLE_SIZE / buckets.length);
  await pool.loadBuckets(new Map(buckets.map(bucket => [bucket, sampleSize])));
  let songs = listFittingSongs();
  while (
    countWorks(songs) <= MAX_FITTING_SONG_COUNT &&
    !pool.hasAllSongs(buckets)
  ) {
    await pool.expandBuckets(buckets);
    songs = listFittingSongs();
  }
  const songCount = countWorks(songs);
  return {
    songCount: Math.min(songCount, MAX_FITTING_SONG_COUNT),
    isCapped: songCount > MAX_FITTING_SONG_COUNT,
    artists: tuning.artists.map(({ id }) => ({
      id,
      songCount: countWorks(songs.filter(song => song.artistIds.includes(id))),
    })),
  };
}

function countWorks(songs: SongSummary[]): number {
  return new Set(songs.map(song => song.workKey)).size;
}
