import {
  MAX_BLOCKED_SONG_COUNT,
  type GenerateRequest,
  type GenerationTarget,
  type PlaylistChange,
  type ReviseRequest,
  type SongCountRequest,
} from '../../model/generation';
import type { Playlist, PlaylistTarget } from '../../model/playlist';
import type { Tuning } from '../../model/tuning';
import { calculateSwingDuration } from '../golf/swingTempo';
import { createRequestTaste } from '../taste/createRequestTaste';
import type { UserTaste } from '../taste/UserTaste';

export interface RequestOptions {
  userTaste: UserTaste;
  locale: string;
  randomSeed: number;
}

export function createGenerationTarget(
  target: PlaylistTarget,
): GenerationTarget {
  const { mode, targetBpm, shape, durationS, goalTimeS, swing, segments } =
    target;
  return {
    mode,
    targetBpm,
    shape,
    durationS,
    goalTimeS,
    swingDurationS: swing && calculateSwingDuration(swing),
    segments,
  };
}

/** No version of the playlist's removed songs is added, as if they were blocked. */
export function createGenerateRequest(
  playlist: Playlist,
  options: RequestOptions,
): GenerateRequest {
  const request = createBaseRequest(playlist, options);
  const blockedSongIds = [
    ...request.taste.blockedSongIds,
    ...playlist.removedSongIds,
  ].slice(0, MAX_BLOCKED_SONG_COUNT);
  return { ...request, taste: { ...request.taste, blockedSongIds } };
}

export function createReviseRequest(
  playlist: Playlist,
  change: PlaylistChange,
  options: RequestOptions,
): ReviseRequest {
  return {
    ...createBaseRequest(playlist, options),
    tracks: playlist.tracks,
    change,
    appliedToleranceBpm: playlist.appliedToleranceBpm,
    excludedSongIds: playlist.removedSongIds,
  };
}

export function createSongCountRequest(
  playlistTarget: PlaylistTarget | null,
  tuning: Tuning,
  userTaste: UserTaste,
): SongCountRequest {
  const target = playlistTarget && createGenerationTarget(playlistTarget);
  return {
    target,
    tuning,
    taste: createRequestTaste(userTaste, target, tuning),
  };
}

function createBaseRequest(
  playlist: Playlist,
  { userTaste, locale, randomSeed }: RequestOptions,
): Required<GenerateRequest> {
  const { tuning } = playlist;
  const target = createGenerationTarget(playlist);
  const taste = createRequestTaste(userTaste, target, tuning);
  return { ...target, tuning, taste, locale, randomSeed };
}
