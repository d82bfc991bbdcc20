/**
 * Where each segment's tracks play. That is the segment itself, and every later one that names it
 * in `musicSegmentRef`: a song pauses at the end of one window and resumes in the next.
 */
import type { Segment } from '../../model/segment';
import { calculateSum } from '../math/statistics';
import {
  getRequiredDurationS,
  getSegments,
  type TempoTarget,
} from './TempoTarget';

/** A time span inside the segment at `segmentRef`. */
interface SegmentWindow {
  segmentRef: number;
  startS: number;
  durationS: number;
}

/** Returns the index of the segment whose tracks play at `segmentRef`. An invalid `musicSegmentRef` is ignored. */
export function getMusicSegmentRef(
  segments: Segment[],
  segmentRef: number,
): number {
  const { bpm, musicSegmentRef = segmentRef } = segments[segmentRef];
  const isValid =
    musicSegmentRef < segmentRef &&
    segments[musicSegmentRef].musicSegmentRef === undefined &&
    segments[musicSegmentRef].bpm === bpm;
  return isValid ? musicSegmentRef : segmentRef;
}

/** Returns the indexes of the segments in which the tracks of any of `segmentRefs` play. */
export function listSharedSegmentRefs(
  segments: Segment[],
  segmentRefs: number[],
): number[] {
  const musicRefs = new Set(
    segmentRefs.map(segmentRef => getMusicSegmentRef(segments, segmentRef)),
  );
  return [...segments.keys()].filter(segmentRef =>
    musicRefs.has(getMusicSegmentRef(segments, segmentRef)),
  );
}

/** Returns, for each segment, the windows that its tracks fill. The last window of a run includes its margin. */
export function groupWindowsBySegment(target: TempoTarget): SegmentWindow[][] {
  const segments = getSegments(target) ?? [];
  const groups = segments.map((): SegmentWindow[] => []);
  segments.forEach(({ startS, endS }, segmentRef) => {
    const isLast = segmentRef === segments.length - 1;
    groups[getMusicSegmentRef(segments, segmentRef)].push({
      segmentRef,
      startS,
      durationS: (isLast ? getRequiredDurationS(target) : endS) - startS,
    });
  });
  return groups;
}

/** Returns the time that each segment's tracks fill, which is 0 for a segment that has none of its own. */
export function getMusicDurationsS(target: TempoTarget): number[] {
  return groupWindowsBySegment(target).map(windows =>
    calculateSum(windows.map(({ durationS }) => durationS)),
  );
}

/** Returns the playlist time at which `windows` have played for `playedS`, or their end. */
export function findWindowTimeS(
  windows: SegmentWindow[],
  playedS: number,
): number {
  let remainingS = playedS;
  let endS = 0;
  for (const { startS, durationS } of windows) {
    if (remainingS < durationS) {
      return startS + remainingS;
    }
    remainingS -= durationS;
    endS = startS + durationS;
  }
  return endS;
}
