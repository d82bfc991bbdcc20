import type { PublicPlaylist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { clampNumber } from '../math/clampNumber';
import { getTrackTargetBpm } from '../playlist/TempoTarget';
import { getPlayDurationS, layOutTracks } from '../playlist/trackLayout';
import {
  applySourceTempo,
  getListenSource,
  type AudioSource,
  type FindSource,
} from './audioSource';
import { hasSongs, type PlaybackMode } from './playbackMode';

/** A larger change of rate is audible as an effect. */
export const MAX_RATE_CHANGE = 0.08;

/** A song that can play. `track` and `source` are null for the click of a section without songs. */
export interface QueueItem {
  track: Track | null;
  source: AudioSource | null;
  segmentRef: number | null;
  /** The total duration of the earlier tracks. */
  startS: number;
  /** The time that the track occupies in the playlist. */
  durationS: number;
  /** True when the item lasts `durationS`, whatever its audio lasts. */
  hasFixedDuration: boolean;
  targetBpm: number;
  rate: number;
}

/** Returns an item for each track that has audio. */
export function createQueue(
  playlist: PublicPlaylist,
  mode: PlaybackMode,
  isLocked: boolean,
  findSource: FindSource = getListenSource,
): QueueItem[] {
  const tracks = hasSongs(mode) ? layOutTracks(playlist, playlist.tracks) : [];
  let endS = 0;
  const items = tracks.map((storedTrack, index): QueueItem => {
    const source = findSource(storedTrack);
    const track = applySourceTempo(storedTrack, source);
    const { segmentRef, matchedBpm } = track;
    const durationS = getPlayDurationS(track);
    const startS = endS;
    endS += durationS;
    const targetBpm = Math.round(getTrackTargetBpm(playlist, track, startS));
    const isCutByNextTrack =
      durationS < track.durationS &&
      tracks[index + 1]?.segmentRef === segmentRef;
    return {
      track,
      source,
      segmentRef,
      startS,
      durationS,
      hasFixedDuration:
        mode === 'segmentClock' && (source?.isPreview || isCutByNextTrack),
      targetBpm,
      rate: isLocked ? calculateLockRate(matchedBpm, targetBpm) : 1,
    };
  });
  return items.filter(item => item.source);
}

/** Returns the tempo at which the item starts, provided that its audio loads. */
export function getItemBpm({ track, rate, targetBpm }: QueueItem): number {
  return track ? track.matchedBpm * rate : targetBpm;
}

/** Returns the rate that brings `matchedBpm` nearest to `targetBpm`. */
export function calculateLockRate(
  matchedBpm: number,
  targetBpm: number,
): number {
  return clampNumber(
    targetBpm / matchedBpm,
    1 - MAX_RATE_CHANGE,
    1 + MAX_RATE_CHANGE,
  );
}

export function findSongIndex(
  items: QueueItem[],
  songId: string | undefined,
): number {
  return items.findIndex(({ track }) => track?.songId === songId);
}
