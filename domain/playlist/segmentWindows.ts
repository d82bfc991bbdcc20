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
export interface SegmentWindow {
  segmentRef: number;
  startS: number;
  durationS: number;
}

export interface Span<Item> extends SegmentWindow {
  /** Null where the items have run out. */
  item: Item | null;
  /** The time for which `item` has played in earlier windows. */
  resumeS: number;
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

/** Fills `windows` with `items` in order, and splits an item at the end of a window. */
export function fillWindows<Item extends { durationS: number }>(
  windows: SegmentWindow[],
  items: Item[],
): Span<Item>[] {
  const spans: Span<Item>[] = [];
  let itemIndex = 0;
  let resumeS = 0;
  for (const { segmentRef, ...range } of windows) {
    let { startS, durationS: remainingS } = range;
    while (remainingS > 0) {
      const item = items.at(itemIndex) ?? null;
      const itemRemainingS = item ? item.durationS - resumeS : Infinity;
      const durationS = Math.min(itemRemainingS, remainingS);
      spans.push({ segmentRef, startS, durationS, item, resumeS });
      startS += durationS;
      remainingS -= durationS;
      if (durationS === itemRemainingS) {
        itemIndex += 1;
        resumeS = 0;
      } else if (item) {
        resumeS += durationS;
      }
    }
  }
  return spans;
}
