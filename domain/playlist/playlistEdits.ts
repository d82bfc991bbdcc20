/**
 * Edits that need no connection. After one, `getShortfallS` and `findUnfilledSegmentRefs` report
 * what is missing, and a `fill` change adds it.
 */
import type { Track } from '../../model/track';
import { isSameJson } from '../sync/isSameJson';
import { getSegments, type TempoTarget } from './TempoTarget';
import { getTotalS, layOutTracks } from './trackLayout';

export interface EditablePlaylist extends TempoTarget {
  tracks: Track[];
  totalS: number;
}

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
  toPosition: number,
): boolean {
  const track = playlist.tracks[fromPosition];
  const destination = playlist.tracks[toPosition];
  return (
    track !== undefined &&
    destination !== undefined &&
    getSegmentBpm(playlist, track) === getSegmentBpm(playlist, destination)
  );
}

/** The track is pinned, and joins the segment at `toPosition`. Returns `playlist` itself unless `canMoveTrack`. */
export function moveTrack<T extends EditablePlaylist>(
  playlist: T,
  fromPosition: number,
  toPosition: number,
): T {
  if (!canMoveTrack(playlist, fromPosition, toPosition)) {
    return playlist;
  }
  const tracks = [...playlist.tracks];
  const { segmentRef } = tracks[toPosition];
  const [track] = tracks.splice(fromPosition, 1);
  tracks.splice(toPosition, 0, { ...track, segmentRef, isPinned: true });
  return replaceTracks(playlist, tracks);
}

/** Sets the tempo of the segments at `segmentRefs`, and removes the tracks of those that change. */
export function setSegmentBpm<T extends EditablePlaylist>(
  playlist: T,
  segmentRefs: number[],
  bpm: number,
): T {
  const segments = playlist.segments?.map((segment, segmentRef) =>
    segmentRefs.includes(segmentRef) ? { ...segment, bpm } : segment,
  );
  const changedPlaylist = { ...playlist, segments: segments ?? null };
  return replaceTracks(
    changedPlaylist,
    playlist.tracks.filter(
      track =>
        getSegmentBpm(playlist, track) ===
        getSegmentBpm(changedPlaylist, track),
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

/** Compares the order of the songs, their segments and the tempos of the segments. */
export function hasSameLayout(
  first: EditablePlaylist,
  second: EditablePlaylist,
): boolean {
  return isSameJson(getLayout(first), getLayout(second));
}

function getLayout({ tracks, segments }: EditablePlaylist): object {
  return {
    tracks: tracks.map(({ songId, segmentRef }) => [songId, segmentRef]),
    segmentBpms: segments?.map(({ bpm }) => bpm),
  };
}

export function getSegmentBpm(
  target: TempoTarget,
  { segmentRef }: Track,
): number | undefined {
  return segmentRef === null
    ? undefined
    : getSegments(target)?.[segmentRef]?.bpm;
}
