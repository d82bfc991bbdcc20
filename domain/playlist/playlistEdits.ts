/**
 * Edits that need no connection. After one, `getShortfallS` and `findUnfilledSegmentRefs` report
 * what is missing, and a `fill` change adds it.
 */
import type { SegmentMusic } from '../../model/segment';
import type { Track } from '../../model/track';
import { isSameJson } from '../sync/isSameJson';
import { listSharedSegmentRefs } from './segmentWindows';
import { findSegment, getSegments, type TempoTarget } from './TempoTarget';
import { getTotalS, layOutTracks } from './trackLayout';

export interface EditablePlaylist extends TempoTarget {
  tracks: Track[];
  totalS: number;
}

/** A position at the boundary of two segments can be in either, so `segmentRef` says which. */
export type TrackLocation = Pick<Track, 'position' | 'segmentRef'>;

export function removeTracks<T extends EditablePlaylist>(
  playlist: T,
  songIds: string[],
): T {
  return replaceTracks(
    playlist,
    playlist.tracks.filter(track => !songIds.includes(track.songId)),
  );
}

/** A track cannot move into a segment of another tempo. */
export function canMoveTrack(
  playlist: EditablePlaylist,
  fromPosition: number,
  destination: TrackLocation,
): boolean {
  const track = playlist.tracks[fromPosition];
  return (
    track !== undefined &&
    findSegment(playlist, track.segmentRef)?.bpm ===
      findSegment(playlist, destination.segmentRef)?.bpm
  );
}

/** Pins the track. Returns `playlist` itself unless `canMoveTrack`. */
export function moveTrack<T extends EditablePlaylist>(
  playlist: T,
  fromPosition: number,
  destination: TrackLocation,
): T {
  if (!canMoveTrack(playlist, fromPosition, destination)) {
    return playlist;
  }
  const { position, segmentRef } = destination;
  const tracks = [...playlist.tracks];
  const [track] = tracks.splice(fromPosition, 1);
  tracks.splice(position, 0, { ...track, segmentRef, isPinned: true });
  return replaceTracks(playlist, tracks);
}

/**
 * Changes the segments at `segmentRefs` and those that share their tracks, and removes the tracks of
 * each that differs. A pinned track stays unless its tempo changes.
 */
export function setSegmentMusic<T extends EditablePlaylist>(
  playlist: T,
  segmentRefs: number[],
  music: SegmentMusic,
): T {
  const segments = getSegments(playlist) ?? [];
  const changedRefs = listSharedSegmentRefs(segments, segmentRefs);
  const changedPlaylist = {
    ...playlist,
    segments: segments.map((segment, segmentRef) =>
      changedRefs.includes(segmentRef) ? { ...segment, ...music } : segment,
    ),
  };
  return replaceTracks(
    changedPlaylist,
    playlist.tracks.filter(
      ({ segmentRef, isPinned }) =>
        hasSameMusic(playlist, changedPlaylist, segmentRef) ||
        (isPinned && findSegment(playlist, segmentRef)?.bpm === music.bpm),
    ),
  );
}

export function replaceTracks<T extends EditablePlaylist>(
  playlist: T,
  orderedTracks: Track[],
): T {
  const tracks = layOutTracks(playlist, orderedTracks);
  return { ...playlist, tracks, totalS: getTotalS(tracks) };
}

/** Compares the order of the songs, their segments and the tempos and efforts of the segments. */
export function hasSameLayout(
  first: EditablePlaylist,
  second: EditablePlaylist,
): boolean {
  return isSameJson(getLayout(first), getLayout(second));
}

function getLayout({ tracks, segments }: EditablePlaylist): object {
  return {
    tracks: tracks.map(({ songId, segmentRef }) => [songId, segmentRef]),
    segments: segments?.map(({ bpm, effort }) => [bpm, effort]),
  };
}

/** Compares the tempo and the effort of the segment at `segmentRef`. */
export function hasSameMusic(
  first: TempoTarget,
  second: TempoTarget,
  segmentRef: number | null,
): boolean {
  const firstSegment = findSegment(first, segmentRef);
  const secondSegment = findSegment(second, segmentRef);
  return (
    firstSegment?.bpm === secondSegment?.bpm &&
    firstSegment?.effort === secondSegment?.effort
  );
}
