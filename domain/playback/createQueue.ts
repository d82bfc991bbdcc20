import type { PublicPlaylist } from '../../model/playlist';
import { MIN_BPM } from '../../model/tempo';
import type { Track } from '../../model/track';
import { clampNumber } from '../math/clampNumber';
import {
  getRequiredDurationS,
  getSegmentDurationsS,
  getSegments,
  getShape,
  getTargetBpm,
} from '../playlist/TempoTarget';
import {
  getPlayDurationS,
  getTotalS,
  groupTracksBySegment,
  layOutTracks,
} from '../playlist/trackLayout';
import { getListenSource, type AudioSource } from './audioSource';
import type { PlaybackMode } from './playbackMode';

/** A larger change of rate is audible as an effect. */
const MAX_RATE_CHANGE = 0.08;
/** Without music, a shape changes tempo this often. */
const SHAPE_STEP_DURATION_S = 60;

interface Slot {
  /** Null where only the click plays. */
  track: Track | null;
  /** The time that the slot occupies in the playlist. */
  durationS: number;
  segmentRef: number | null;
}

export interface QueueItem extends Slot {
  source: AudioSource | null;
  /** The playlist time at which the item starts. */
  startS: number;
  /** True when the item lasts `durationS`, whatever its audio lasts. */
  hasFixedDuration: boolean;
  targetBpm: number;
  rate: number;
}

export function createQueue(
  playlist: PublicPlaylist,
  mode: PlaybackMode,
  isLocked: boolean,
): QueueItem[] {
  const slots =
    mode === 'clickOnly' ? listClickSlots(playlist) : listTrackSlots(playlist);
  let endS = 0;
  const items = slots.map((slot): QueueItem => {
    const { track, durationS } = slot;
    const startS = endS;
    endS += durationS;
    const targetBpm = Math.round(
      findTargetBpm(playlist, track, startS + durationS / 2),
    );
    return {
      ...slot,
      source: track && getListenSource(track),
      startS,
      hasFixedDuration: mode !== 'sequence',
      targetBpm,
      rate:
        track && isLocked ? calculateLockRate(track.matchedBpm, targetBpm) : 1,
    };
  });
  return items.filter(item => item.hasFixedDuration || item.source);
}

/** Returns the tempo at which the item starts, provided that its audio loads. */
export function getItemBpm({
  track,
  source,
  rate,
  targetBpm,
}: QueueItem): number {
  return track && source ? track.matchedBpm * rate : targetBpm;
}

/** A playlist that was stored without a complete target follows its tracks. */
export function findTargetBpm(
  playlist: PublicPlaylist,
  track: Track | null,
  timeS: number,
): number {
  const fallbackBpm = (track ?? playlist.tracks.at(0))?.matchedBpm ?? MIN_BPM;
  return getTargetBpm(
    { ...playlist, targetBpm: playlist.targetBpm ?? fallbackBpm },
    timeS,
  );
}

/** Returns the rate that brings `matchedBpm` nearest to `targetBpm`. */
function calculateLockRate(matchedBpm: number, targetBpm: number): number {
  return clampNumber(
    targetBpm / matchedBpm,
    1 - MAX_RATE_CHANGE,
    1 + MAX_RATE_CHANGE,
  );
}

/** A segment that its tracks do not fill ends with a slot that has no track. */
function listTrackSlots(playlist: PublicPlaylist): Slot[] {
  if (!getSegments(playlist)) {
    return playlist.tracks.map(createTrackSlot);
  }
  const durationsS = getSegmentDurationsS(playlist);
  return groupTracksBySegment(
    layOutTracks(playlist, playlist.tracks),
    durationsS.length,
  ).flatMap((tracks, segmentRef) => {
    const slots = tracks.map(createTrackSlot);
    const durationS = durationsS[segmentRef] - getTotalS(tracks);
    return durationS > 0
      ? [...slots, { track: null, durationS, segmentRef }]
      : slots;
  });
}

function createTrackSlot(track: Track): Slot {
  return {
    track,
    durationS: getPlayDurationS(track),
    segmentRef: track.segmentRef,
  };
}

function listClickSlots(playlist: PublicPlaylist): Slot[] {
  if (getSegments(playlist)) {
    return listTrackSlots({ ...playlist, tracks: [] });
  }
  const totalS = Math.max(playlist.totalS, getRequiredDurationS(playlist));
  const stepS = getShape(playlist) ? SHAPE_STEP_DURATION_S : totalS;
  return Array.from({ length: Math.ceil(totalS / stepS) }, (_, index) => ({
    track: null,
    durationS: Math.min(stepS, totalS - index * stepS),
    segmentRef: null,
  }));
}
