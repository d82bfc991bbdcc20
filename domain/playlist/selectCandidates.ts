/** Candidate selection: which songs the rules allow in a slot. */
import type { Song } from '../../model/song';
import { MAX_TOLERANCE_BPM } from '../../model/tuning';
import type { Candidate } from './Candidate';
import type { GenerationContext } from './GenerationContext';
import { usesOwnMusic } from './musicSource';
import type { PlaylistDraft } from './PlaylistDraft';
import { getSlotBpm, getSlotBpmRange, needsEnergy, type Slot } from './Slot';
import { hasTripleMetre, isBallad } from './songScores';
import {
  findSongMatchedBpm,
  getMatchingBuckets,
  type BpmRange,
  type TempoRule,
} from './tempoMatching';
import { isRunOrRide, type TempoTarget } from './TempoTarget';

/** With fewer candidates than this, the pool expands so that the ranking has a choice. */
const MIN_CANDIDATE_COUNT = 8;
/** Bounds the search for energetic songs in a genre that has few. */
const MAX_BALLAD_COUNT = 200;

/** Returns the candidates at the narrowest tolerance that has any; none when even the widest has none. */
export async function selectCandidates(
  context: GenerationContext,
  draft: PlaylistDraft,
  slot: Slot,
): Promise<Candidate[]> {
  const { request, tempoRule } = context;
  for (
    let toleranceBpm = tempoRule.toleranceBpm;
    toleranceBpm <= MAX_TOLERANCE_BPM;
    toleranceBpm += 1
  ) {
    const rule = { ...tempoRule, toleranceBpm };
    const candidates = await selectAtTolerance(context, draft, slot, rule);
    if (candidates.length > 0) {
      return candidates;
    }
  }
  // The user's own music can be one album, so there an artist repeats before a slot stays empty.
  return usesOwnMusic(request.tuning) && slot.nearbyArtistIds.size > 0
    ? selectCandidates(context, draft, { ...slot, nearbyArtistIds: new Set() })
    : [];
}

async function selectAtTolerance(
  context: GenerationContext,
  draft: PlaylistDraft,
  slot: Slot,
  rule: TempoRule,
): Promise<Candidate[]> {
  const { pool, request } = context;
  const slotRange = getSlotBpmRange(request, slot);
  const buckets = getMatchingBuckets([slotRange], rule);
  let candidates: Candidate[] = [];
  for (const bucket of buckets) {
    for (const song of pool.getSongs(bucket)) {
      if (draft.hasVersionOf(song)) {
        continue;
      }
      const candidate = matchSong(request, slot, slotRange, rule, song);
      if (
        candidate &&
        !(request.tuning.keepArtistsApart && hasNearbyArtist(song, slot))
      ) {
        candidates.push(candidate);
      }
    }
  }

  let meetsEveryPreference = true;
  for (const isPreferred of listPreferences(context, slot)) {
    const preferred = candidates.filter(({ song }) => isPreferred(song));
    if (preferred.length > 0) {
      candidates = preferred;
    } else {
      meetsEveryPreference = false;
    }
  }
  if (
    pool.hasAllSongs(buckets) ||
    (meetsEveryPreference && hasEnoughChoice(request, slot, candidates))
  ) {
    return candidates;
  }
  await pool.expandBuckets(buckets);
  return selectAtTolerance(context, draft, slot, rule);
}

/** Returns the rules that hold while any song meets them, the most important first. */
function listPreferences(
  { request, recentWorkKeys }: GenerationContext,
  slot: Slot,
): ((song: Song) => boolean)[] {
  return [
    song => request.tuning.keepArtistsApart || !hasNearbyArtist(song, slot),
    song => !(isRunOrRide(request) && hasTripleMetre(song)),
    song => !recentWorkKeys.has(song.workKey),
  ];
}

function hasNearbyArtist(song: Song, slot: Slot): boolean {
  return song.artistIds.some(id => slot.nearbyArtistIds.has(id));
}

function hasEnoughChoice(
  target: TempoTarget,
  slot: Slot,
  candidates: Candidate[],
): boolean {
  if (candidates.length >= MAX_BALLAD_COUNT) {
    return true;
  }
  const suitableCandidates = needsEnergy(target, slot)
    ? candidates.filter(({ song }) => !isBallad(song))
    : candidates;
  return suitableCandidates.length >= MIN_CANDIDATE_COUNT;
}

function matchSong(
  target: TempoTarget,
  slot: Slot,
  { minBpm, maxBpm }: BpmRange,
  rule: TempoRule,
  song: Song,
): Candidate | null {
  const { durationS } = song;
  if (durationS === null) {
    return null;
  }
  // Only on a shape does the slot's tempo depend on `durationS`.
  const bpm = minBpm === maxBpm ? minBpm : getSlotBpm(target, slot, durationS);
  const matchedBpm = findSongMatchedBpm(
    song,
    { minBpm: bpm, maxBpm: bpm },
    rule,
  );
  return matchedBpm === null
    ? null
    : { song, durationS, matchedBpm, distanceBpm: Math.abs(matchedBpm - bpm) };
}
