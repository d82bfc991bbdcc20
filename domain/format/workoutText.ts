import type { Units } from '../../model/user';
import type { WorkoutPlan, WorkoutSection } from '../../model/workout';
import { findEstimateLimit } from '../run/cadence';
import { countSections, getWorkoutDurationS } from '../workout/sections';
import { formatPaceWithUnit } from './distance';
import { formatCount } from './numbers';
import { formatSegmentDistance } from './segmentDistance';
import { formatClock, formatMinutes } from './time';

const MAX_OUTLINE_PART_COUNT = 6;

/** Returns "43 min · 14 sections". */
export function formatWorkoutSummary({ blocks }: WorkoutPlan): string {
  return `${formatMinutes(getWorkoutDurationS(blocks))} · ${formatCount(countSections(blocks), 'section')}`;
}

/** Returns "Warm-up, 6 × Fast + Easy, Cool-down". A long workout ends in an ellipsis. */
export function formatWorkoutOutline({ blocks }: WorkoutPlan): string {
  const parts = blocks.flatMap(({ repeatCount, sections }) => {
    const names = sections.map(({ name }) => name);
    return repeatCount === 1
      ? names
      : `${repeatCount}\u00a0×\u00a0${names.join(' + ')}`;
  });
  const text = parts.slice(0, MAX_OUTLINE_PART_COUNT).join(', ');
  return parts.length > MAX_OUTLINE_PART_COUNT ? `${text}…` : text;
}

/** Returns "1 km at 4:15 /km" or "4:00 at 65 rpm". */
export function formatSectionSummary(
  section: WorkoutSection,
  units: Units,
): string {
  const { cadenceRpm, paceSPerKm } = section;
  const targetText =
    cadenceRpm === null
      ? formatPaceWithUnit(paceSPerKm, units)
      : `${cadenceRpm}\u00a0rpm`;
  return `${formatSectionLength(section)} at ${targetText}`;
}

function formatSectionLength({ length }: WorkoutSection): string {
  switch (length.type) {
    case 'time':
      return formatClock(length.durationS);
    case 'open':
      return `About ${formatClock(length.durationS)}`;
    case 'distance':
      return formatSegmentDistance(length.distanceM);
  }
}

/** Returns null unless `paceSPerKm` is beyond the paces that change the cadence estimate. */
export function describeEstimateLimit(
  paceSPerKm: number,
  units: Units,
): string | null {
  const limitSPerKm = findEstimateLimit(paceSPerKm);
  if (limitSPerKm === null) {
    return null;
  }
  const direction = paceSPerKm > limitSPerKm ? 'slower' : 'faster';
  return `Every pace ${direction} than ${formatPaceWithUnit(limitSPerKm, units)} gets the same estimate.`;
}
