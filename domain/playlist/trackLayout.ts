import type { Track } from '../../model/track';
import { calculateSum } from '../math/statistics';
import { getMusicDurationsS } from './segmentWindows';
import {
  getRequiredDurationS,
  getSegments,
  type TempoTarget,
} from './TempoTarget';

/** Returns the time that `track` occupies in its playlist. */
export function getPlayDurationS(track: Track): number {
  return track.playDurationS ?? track.durationS;
}

export function getTotalS(tracks: Track[]): number {
  return calculateSum(tracks.map(getPlayDurationS));
}

/** Returns the required time that `tracks` do not cover. For a run, that includes its margin. */
export function getShortfallS(target: TempoTarget, tracks: Track[]): number {
  return Math.max(getRequiredDurationS(target) - getTotalS(tracks), 0);
}

/** Returns the time by which the whole songs outlast the segment at `segmentRef`, or for null the playlist. */
export function getSurplusS(
  target: TempoTarget,
  tracks: Track[],
  segmentRef: number | null,
): number {
  const requiredS =
    segmentRef === null
      ? getRequiredDurationS(target)
      : getMusicDurationsS(target)[segmentRef];
  const durationsS = tracks
    .filter(track => track.segmentRef === segmentRef)
    .map(track => track.durationS);
  return Math.max(calculateSum(durationsS) - requiredS, 0);
}

/** Returns the indexes of the segments that their tracks do not fill. */
export function findUnfilledSegmentRefs(
  target: TempoTarget,
  tracks: Track[],
): number[] {
  const durationsS = getMusicDurationsS(target);
  return groupTracksBySegment(tracks, durationsS.length).flatMap(
    (segmentTracks, segmentRef) =>
      getTotalS(segmentTracks) < durationsS[segmentRef] ? [segmentRef] : [],
  );
}

/** Returns one list per segment. A track whose `segmentRef` names no segment is in none. */
export function groupTracksBySegment(
  tracks: Track[],
  segmentCount: number,
): Track[][] {
  const groups = Array.from({ length: segmentCount }, (): Track[] => []);
  for (const track of tracks) {
    if (track.segmentRef !== null) {
      groups[track.segmentRef]?.push(track);
    }
  }
  return groups;
}

/** Recomputes `position` and `playDurationS` from the order and `segmentRef` of `tracks`. */
export function layOutTracks(target: TempoTarget, tracks: Track[]): Track[] {
  const durationsS = getMusicDurationsS(target);
  const timedTracks = getSegments(target)
    ? groupTracksBySegment(tracks, durationsS.length).flatMap(
        (segmentTracks, segmentRef) =>
          layOutSegment(segmentTracks, durationsS[segmentRef]),
      )
    : tracks;
  return timedTracks.map((track, position) =>
    track.position === position ? track : { ...track, position },
  );
}

/**
 * Cuts the last track at the boundary. If an edit leaves it no time at all, every track is
 * shortened in proportion instead, so that the edit loses no track.
 */
function layOutSegment(tracks: Track[], segmentDurationS: number): Track[] {
  const fullDurationS = calculateSum(tracks.map(track => track.durationS));
  const lastIndex = tracks.length - 1;
  const lastStartS = fullDurationS - (tracks[lastIndex]?.durationS ?? 0);
  const scale =
    lastStartS < segmentDurationS ? 1 : segmentDurationS / fullDurationS;

  let remainingS = segmentDurationS;
  return tracks.flatMap((track, index) => {
    const playDurationS =
      index === lastIndex
        ? Math.min(track.durationS, remainingS)
        : Math.floor(track.durationS * scale);
    remainingS -= playDurationS;
    return playDurationS > 0 ? [{ ...track, playDurationS }] : [];
  });
}
