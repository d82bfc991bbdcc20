import type { Track } from '../../model/track';

/** Returns the `tracks` whose songs are not in `excludedTracks`. */
export function subtractTracks(
  tracks: Track[],
  excludedTracks: Track[],
): Track[] {
  const excludedIds = new Set(excludedTracks.map(({ songId }) => songId));
  return tracks.filter(({ songId }) => !excludedIds.has(songId));
}

/** Among the songs that both lists have, returns the first that `tracks` orders differently. */
export function findFirstMovedTrack(
  tracks: Track[],
  otherTracks: Track[],
): Track | undefined {
  const otherCommonTracks = intersectTracks(otherTracks, tracks);
  return intersectTracks(tracks, otherTracks).find(
    ({ songId }, index) => songId !== otherCommonTracks[index]?.songId,
  );
}

function intersectTracks(tracks: Track[], otherTracks: Track[]): Track[] {
  const otherIds = new Set(otherTracks.map(({ songId }) => songId));
  return tracks.filter(({ songId }) => otherIds.has(songId));
}
