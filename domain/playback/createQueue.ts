import type { PublicPlaylist } from '../../model/playlist';
import { MIN_BPM } from '../../model/tempo';
import type { Track } from '../../model/track';
import { clampNumber } from '../math/clampNumber';
import { getMusicSegmentRef } from '../playlist/segmentWindows';
import {
  findTargetBpm,
  getRequiredDurationS,
  getSegments,
  getTempoPlan,
} from '../playlist/TempoTarget';
import { getPlayDurationS, listTrackSpans } from '../playlist/trackLayout';
import {
  getListenSource,
  type AudioSource,
  type FindSource,
} from './audioSource';
import type { PlaybackMode } from './playbackMode';

/** A larger change of rate is audible as an effect. */
const MAX_RATE_CHANGE = 0.08;
/** Without music, a shape changes tempo this often. */
const SHAPE_STEP_DURATION_S = 60;

const NO_SEGMENT = { segmentRef: null, musicSegmentRef: null, resumeS: 0 };

interface Slot {
  /** Null where only the click plays. */
  track: Track | null;
  /** The time that the slot occupies in the playlist. */
  durationS: number;
  segmentRef: number | null;
  /** Equal for the slots that play one segment's tracks. */
  musicSegmentRef: number | null;
  /** The time for which the song has played in earlier segments. It continues from there. */
  resumeS: number;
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
  findSource: FindSource = getListenSource,
): QueueItem[] {
  const slots =
    mode === 'clickOnly' ? listClickSlots(playlist) : listTrackSlots(playlist);
  let endS = 0;
  const items = slots.map((slot): QueueItem => {
    const { track, durationS } = slot;
    const startS = endS;
    endS += durationS;
    const targetBpm = Math.round(
      findTargetBpm(playlist, startS + durationS / 2) ??
        getFallbackBpm(playlist, track),
    );
    return {
      ...slot,
      source: track && findSource(track),
      startS,
      hasFixedDuration: mode !== 'sequence',
      targetBpm,
      rate:
        track && isLocked ? calculateLockRate(track.matchedBpm, targetBpm) : 1,
    };
  });
  return items.filter(
    item => item.hasFixedDuration || (item.source && item.resumeS === 0),
  );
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

/** Returns the elapsed time that the item skips of its audio. A preview is too short to continue, so it starts again. */
export function getResumeS({ source, resumeS }: QueueItem): number {
  return source?.isPreview ? 0 : resumeS;
}

/** A playlist that was stored without a complete target follows its tracks. */
function getFallbackBpm(playlist: PublicPlaylist, track: Track | null): number {
  return (track ?? playlist.tracks.at(0))?.matchedBpm ?? MIN_BPM;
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
  const segments = getSegments(playlist);
  if (!segments) {
    return playlist.tracks.map(track => ({
      track,
      durationS: getPlayDurationS(track),
      ...NO_SEGMENT,
    }));
  }
  return listTrackSpans(playlist, playlist.tracks).map(
    ({ item, durationS, segmentRef, resumeS }) => ({
      track: item?.track ?? null,
      durationS,
      segmentRef,
      musicSegmentRef: getMusicSegmentRef(segments, segmentRef),
      resumeS,
    }),
  );
}

function listClickSlots(playlist: PublicPlaylist): Slot[] {
  if (getSegments(playlist)) {
    return listTrackSlots({ ...playlist, tracks: [] });
  }
  const totalS = Math.max(playlist.totalS, getRequiredDurationS(playlist));
  const stepS =
    getTempoPlan(playlist).type === 'shape' ? SHAPE_STEP_DURATION_S : totalS;
  return Array.from({ length: Math.ceil(totalS / stepS) }, (_, index) => ({
    track: null,
    durationS: Math.min(stepS, totalS - index * stepS),
    ...NO_SEGMENT,
  }));
}
