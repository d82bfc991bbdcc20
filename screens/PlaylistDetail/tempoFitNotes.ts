import type { SongNote } from '../../components/SongRow';
import { describeSegment } from '../../domain/format/segmentText';
import {
  findAdditionError,
  findPlacement,
  type Placement,
} from '../../domain/playlist/addSongs';
import { getAppliedToleranceBpm } from '../../domain/playlist/tempoOffsets';
import { getTempoPlan } from '../../domain/playlist/TempoTarget';
import type { Playlist } from '../../model/playlist';
import type { Song } from '../../model/song';

/** Says how far a track of `playlist` is from its target. */
export function createOffsetNote(
  playlist: Playlist,
  offsetBpm: number,
): SongNote {
  const distanceBpm = Math.round(Math.abs(offsetBpm));
  const distanceText = `${distanceBpm} BPM ${offsetBpm > 0 ? 'fast' : 'slow'}`;
  if (Math.abs(offsetBpm) > getAppliedToleranceBpm(playlist)) {
    return { text: distanceText, color: 'warning' };
  }
  return {
    text: distanceBpm === 0 ? 'Fits exactly' : `Fits, ${distanceText}`,
    color: 'success',
  };
}

/** Says how `song` would fit the segment at `segmentRef`, or for null where it fits best, or why it cannot be added. */
export function createPlacementNote(
  playlist: Playlist,
  song: Song,
  segmentRef: number | null,
): SongNote {
  const errorText = findAdditionError(playlist, song);
  if (errorText) {
    return { text: errorText, color: 'textSecondary' };
  }
  const placement = findPlacement(playlist, song, segmentRef);
  const { text, color } = createOffsetNote(playlist, placement.offsetBpm);
  const locationText =
    segmentRef === null && describeLocation(playlist, placement);
  return { text: locationText ? `${text} · ${locationText}` : text, color };
}

function describeLocation(
  playlist: Playlist,
  { position, segmentRef }: Placement,
): string | null {
  const plan = getTempoPlan(playlist);
  if (plan.type === 'segments' && segmentRef !== null) {
    return describeSegment(plan.segments[segmentRef]);
  }
  return plan.type === 'shape' ? `As song ${position + 1}` : null;
}
