import {
  MAX_BLOCKED_ARTIST_COUNT,
  MAX_BLOCKED_SONG_COUNT,
  MAX_RECENT_SONG_COUNT,
  type GenerationTarget,
  type GenerationTaste,
} from '../../model/generation';
import { MAX_TOLERANCE_BPM, type Tuning } from '../../model/tuning';
import { getTempoDemands } from '../playlist/tempoDemands';
import { createTempoRule, findMatchedBpm } from '../playlist/tempoMatching';
import { deriveSongIdentity } from '../song/deriveSongIdentity';
import {
  listLikedArtists,
  listLikedSongs,
  listRatedItems,
  type UserTaste,
} from './UserTaste';

/** These limits keep a request small enough for a weak connection. */
const MAX_SENT_ARTIST_COUNT = 1000;
const MAX_SENT_SONG_COUNT = 5000;
/** The newest likes are sent at any tempo, because their artists steer the playlist. */
export const NEWEST_SONG_COUNT = 100;

/** Returns the `taste` of a request that generates, revises or counts songs for `target`. */
export function createRequestTaste(
  taste: UserTaste,
  target: GenerationTarget | null,
  tuning: Tuning,
): GenerationTaste {
  const canUseTempo = createTempoFilter(target, tuning);
  const likedSongs = listLikedSongs(taste).filter(
    ({ bpm }, index) => index < NEWEST_SONG_COUNT || canUseTempo(bpm),
  );
  const blockedSongs = listRatedItems(taste.songRatings, 'blocked').slice(
    0,
    MAX_BLOCKED_SONG_COUNT,
  );
  const recentSongIds = taste.recentPlaylists.flatMap(({ songIds }) => songIds);
  return {
    likedArtistIds: listIds(listLikedArtists(taste), MAX_SENT_ARTIST_COUNT),
    likedSongIds: listIds(likedSongs, MAX_SENT_SONG_COUNT),
    blockedArtistIds: listIds(
      listRatedItems(taste.artistRatings, 'blocked'),
      MAX_BLOCKED_ARTIST_COUNT,
    ),
    blockedSongIds: blockedSongs.map(({ id }) => id),
    blockedWorkKeys: blockedSongs.map(song => deriveSongIdentity(song).workKey),
    recentSongIds: [...new Set(recentSongIds)].slice(0, MAX_RECENT_SONG_COUNT),
  };
}

function createTempoFilter(
  target: GenerationTarget | null,
  tuning: Tuning,
): (bpm: number) => boolean {
  if (!target) {
    return () => true;
  }
  // With no other songs to choose from, generation may have to widen the tolerance.
  const toleranceBpm = tuning.likedSongsOnly
    ? MAX_TOLERANCE_BPM
    : tuning.toleranceBpm;
  const rule = createTempoRule(target, { ...tuning, toleranceBpm });
  const ranges = getTempoDemands(target);
  return bpm => ranges.some(range => findMatchedBpm(bpm, range, rule) !== null);
}

function listIds(items: { id: string }[], maxCount: number): string[] {
  return items.slice(0, maxCount).map(({ id }) => id);
}
