import type { SongNote } from '../../components/SongRow';
import type { TrackLocation } from '../../domain/playlist/playlistEdits';
import { groupWindowsBySegment } from '../../domain/playlist/segmentWindows';
import {
  getAppliedToleranceBpm,
  listOffsetsBpm,
  scoreTempoFit,
} from '../../domain/playlist/tempoOffsets';
import { getSegments } from '../../domain/playlist/TempoTarget';
import { groupTracksBySegment } from '../../domain/playlist/trackLayout';
import type { Playlist } from '../../model/playlist';
import type { Segment } from '../../model/segment';
import type { Track } from '../../model/track';
import { createOffsetNote } from './tempoFitNotes';

export type TrackListItem =
  | { type: 'track'; key: string; track: Track; note?: SongNote }
  | { type: 'segment'; key: string; segments: Segment[]; segmentRef: number };

/** Returns the tracks, with a heading before each segment's. Segments that share their tracks have one heading. */
export function createTrackListItems(playlist: Playlist): TrackListItem[] {
  const offsetsBpm = listOffsetsBpm(playlist, playlist.tracks);
  const createTrackItem = (track: Track): TrackListItem => ({
    type: 'track',
    key: track.songId,
    track: updateTempoFit(track, offsetsBpm[track.position]),
    note: createTrackNote(playlist, track, offsetsBpm[track.position]),
  });

  const segments = getSegments(playlist);
  if (!segments) {
    return playlist.tracks.map(createTrackItem);
  }
  const trackGroups = groupTracksBySegment(playlist.tracks, segments.length);
  return groupWindowsBySegment(playlist).flatMap((windows, segmentRef) => {
    const heading: TrackListItem = {
      type: 'segment',
      key: `segment ${segmentRef}`,
      segments: windows.map(window => segments[window.segmentRef]),
      segmentRef,
    };
    return windows.length === 0
      ? []
      : [heading, ...trackGroups[segmentRef].map(createTrackItem)];
  });
}

/** Returns where a drag between two item indexes puts a track: in the segment of the row above it. */
export function getDropLocation(
  items: TrackListItem[],
  fromIndex: number,
  toIndex: number,
): TrackLocation {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  const itemsAbove = otherItems.slice(0, toIndex);
  const adjacentItem = itemsAbove.at(-1) ?? otherItems[0];
  return {
    position: itemsAbove.filter(({ type }) => type === 'track').length,
    segmentRef:
      adjacentItem.type === 'segment'
        ? adjacentItem.segmentRef
        : adjacentItem.track.segmentRef,
  };
}

/** The stored score holds only for the time at which the track was first placed. */
function updateTempoFit(track: Track, offsetBpm: number): Track {
  const { scores } = track;
  return {
    ...track,
    scores: scores && { ...scores, tempoFit: scoreTempoFit(offsetBpm) },
  };
}

/** A track shows its offset if the user added it, or if it is outside the tolerance. */
function createTrackNote(
  playlist: Playlist,
  track: Track,
  offsetBpm: number,
): SongNote | undefined {
  const isOutside = Math.abs(offsetBpm) > getAppliedToleranceBpm(playlist);
  return isOutside || track.reason?.type === 'addedByUser'
    ? createOffsetNote(playlist, offsetBpm)
    : undefined;
}
