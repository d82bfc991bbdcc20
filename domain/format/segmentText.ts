import type { Effort, Segment } from '../../model/segment';
import { calculateSum } from '../math/statistics';
import { formatClock } from './time';

export const SEGMENT_TYPE_NAMES: Record<Segment['type'], string> = {
  climb: 'Climb',
  cruise: 'Cruise',
  descent: 'Descent',
  warmUp: 'Warm-up',
  fast: 'Fast',
  easy: 'Easy',
  coolDown: 'Cool-down',
};

export const EFFORT_NAMES: Record<Effort, string> = {
  easy: 'Easy',
  steady: 'Steady',
  hard: 'Hard',
  allOut: 'All out',
};

export function getSegmentName({ name, type }: Segment): string {
  return name ?? SEGMENT_TYPE_NAMES[type];
}

/** Returns "Climb at 12:30". */
export function describeSegment(segment: Segment): string {
  return `${getSegmentName(segment)} at ${formatClock(segment.startS)}`;
}

/** Returns "Tempo", or "Fast 2 of 6" in a repeat group and for a name that several segments have. */
export function formatSegmentTitle(segments: Segment[], index: number): string {
  const segment = segments[index];
  const name = getSegmentName(segment);
  const sameNameSegments = segments.filter(
    other => !other.repeat && getSegmentName(other) === name,
  );
  const repeat = segment.repeat ?? {
    index: sameNameSegments.indexOf(segment),
    count: sameNameSegments.length,
  };
  return repeat.count > 1
    ? `${name} ${repeat.index + 1} of ${repeat.count}`
    : name;
}

/** Returns "5:00–8:30" for one segment, and "10 × 0:30" or "3 sections, 2:15" for several. */
export function formatSegmentTimes(segments: Segment[]): string {
  if (segments.length === 1) {
    return `${formatClock(segments[0].startS)}–${formatClock(segments[0].endS)}`;
  }
  const durationsS = segments.map(({ startS, endS }) => endS - startS);
  return new Set(durationsS).size === 1
    ? `${segments.length} × ${formatClock(durationsS[0])}`
    : `${segments.length} sections, ${formatClock(calculateSum(durationsS))}`;
}
