import {
  MAX_EXCLUDED_SONG_COUNT,
  type GenerateRequest,
  type GenerationTarget,
  type PlaylistChange,
  type ReviseRequest,
} from '../../model/generation';
import type { Playlist, PlaylistTarget } from '../../model/playlist';
import type { Tuning } from '../../model/tuning';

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
    swingDurationS: swing && swing.backswingS + swing.downswingS,
    segments,
  };
}

export function createGenerateRequest(
  target: PlaylistTarget,
  tuning: Tuning,
  randomSeed: number,
): GenerateRequest {
  return { ...createGenerationTarget(target), tuning, randomSeed };
}

/** Past the limit of a request, the last `excludedSongIds` are kept. */
export function createReviseRequest(
  playlist: PlaylistTarget &
    Pick<Playlist, 'tuning' | 'tracks' | 'appliedToleranceBpm'>,
  change: PlaylistChange,
  randomSeed: number,
  excludedSongIds: string[] = [],
): ReviseRequest {
  return {
    ...createGenerateRequest(playlist, playlist.tuning, randomSeed),
    tracks: playlist.tracks,
    change,
    appliedToleranceBpm: playlist.appliedToleranceBpm,
    excludedSongIds: excludedSongIds.slice(-MAX_EXCLUDED_SONG_COUNT),
  };
}
