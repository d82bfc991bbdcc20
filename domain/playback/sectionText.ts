import type { Segment } from '../../model/segment';
import { formatCount } from '../format/numbers';
import {
  formatSegmentDistance,
  selectDistanceUnit,
} from '../format/segmentDistance';
import { getSegmentName } from '../format/segmentText';
import { formatClock } from '../format/time';
import type { Section } from './listSections';

const SECONDS_PER_MINUTE = 60;

/** Returns "Fast 2 of 6. 3 minutes 30 seconds. Relax your shoulders". */
export function formatSpokenCue({ title, segment }: Section): string {
  return [title, segment && formatSpokenLength(segment), segment?.cueNote]
    .filter(Boolean)
    .join('. ');
}

/** Returns "Next: Jog 2:00 at 164". */
export function describeNextSection({ segment }: Section): string {
  if (!segment) {
    return 'Last section';
  }
  const lengthText = segment.isOpenEnded
    ? ''
    : ` ${formatSegmentLength(segment)}`;
  return `Next: ${getSegmentName(segment)}${lengthText} at ${segment.bpm}`;
}

export function formatSegmentLength({
  isOpenEnded,
  distanceM,
  startS,
  endS,
}: Segment): string {
  if (isOpenEnded) {
    return 'Open';
  }
  return distanceM
    ? formatSegmentDistance(distanceM)
    : formatClock(endS - startS);
}

function formatSpokenLength({
  isOpenEnded,
  distanceM,
  startS,
  endS,
}: Segment): string {
  if (isOpenEnded) {
    return 'Move on when you are ready';
  }
  if (distanceM) {
    const { value, name } = selectDistanceUnit(distanceM);
    return formatCount(value, name);
  }
  const minuteCount = Math.floor((endS - startS) / SECONDS_PER_MINUTE);
  const secondCount = (endS - startS) % SECONDS_PER_MINUTE;
  return [
    minuteCount > 0 && formatCount(minuteCount, 'minute'),
    secondCount > 0 && formatCount(secondCount, 'second'),
  ]
    .filter(Boolean)
    .join(' ');
}
