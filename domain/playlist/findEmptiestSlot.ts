import type { Track } from '../../model/track';
import { findMinBy } from '../math/extrema';
import { getMusicDurationsS } from './segmentWindows';
import type { SlotLocation } from './Slot';
import { getSegments, type TempoTarget } from './TempoTarget';
import { getTotalS, groupTracksBySegment } from './trackLayout';

/**
 * Returns the end of the segment with the smallest filled fraction, or null when each is full or in
 * `skippedRefs`. A tempo without tracks comes first, because Listen can repeat songs only at their tempo.
 */
export function findEmptiestSlot(
  target: TempoTarget,
  tracks: Track[],
  skippedRefs: ReadonlySet<number | null>,
): SlotLocation | null {
  const segments = getSegments(target) ?? [];
  const durationsS = getMusicDurationsS(target);
  const groups = groupTracksBySegment(tracks, segments.length);
  const filledTimesS = groups.map(getTotalS);
  const unfilledRefs = [...segments.keys()].filter(
    ref => filledTimesS[ref] < durationsS[ref] && !skippedRefs.has(ref),
  );
  if (unfilledRefs.length === 0) {
    return null;
  }

  const bpmsWithTracks = new Set(
    segments.filter((_, ref) => groups[ref].length > 0).map(({ bpm }) => bpm),
  );
  const silentRefs = unfilledRefs.filter(
    ref => !bpmsWithTracks.has(segments[ref].bpm),
  );
  const segmentRef = findMinBy(
    silentRefs.length > 0 ? silentRefs : unfilledRefs,
    ref => filledTimesS[ref] / durationsS[ref],
  );
  return {
    position: groups.slice(0, segmentRef + 1).flat().length,
    segmentRef,
    remainingS: durationsS[segmentRef] - filledTimesS[segmentRef],
  };
}
