import { getSegments } from '../../domain/playlist/TempoTarget';
import { groupTracksBySegment } from '../../domain/playlist/trackLayout';
import type { Playlist } from '../../model/playlist';
import type { Segment } from '../../model/segment';
import type { Track } from '../../model/track';

export type TrackListItem =
  | { kind: 'track'; key: string; track: Track }
  | { kind: 'segment'; key: string; segment: Segment; segmentRef: number };

/** Returns the tracks, with a heading before each segment's. */
export function createTrackListItems(playlist: Playlist): TrackListItem[] {
  const segments = getSegments(playlist);
  if (!segments) {
    return playlist.tracks.map(createTrackItem);
  }
  return groupTracksBySegment(playlist.tracks, segments.length).flatMap(
    (tracks, segmentRef) => [
      {
        kind: 'segment',
        key: `segment ${segmentRef}`,
        segment: segments[segmentRef],
        segmentRef,
      },
      ...tracks.map(createTrackItem),
    ],
  );
}

/** Converts a drag between item indexes to track positions. Returns null if it passed no other track. */
export function getTrackMove(
  items: TrackListItem[],
  fromIndex: number,
  toIndex: number,
): { fromPosition: number; toPosition: number } | null {
  const countTracksBefore = (index: number): number =>
    items.slice(0, index).filter(({ kind }) => kind === 'track').length;
  const fromPosition = countTracksBefore(fromIndex);
  const toPosition =
    toIndex > fromIndex
      ? countTracksBefore(toIndex + 1) - 1
      : countTracksBefore(toIndex);
  return fromPosition === toPosition ? null : { fromPosition, toPosition };
}

function createTrackItem(track: Track): TrackListItem {
  return { kind: 'track', key: track.songId, track };
}
