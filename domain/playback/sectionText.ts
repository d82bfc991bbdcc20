import type { Segment } from '../../model/segment';
import { formatCount } from '../format/numbers';
import { getSegmentName } from '../format/segmentText';
import { formatClock } from '../format/time';
import type { Section } from './listSections';

const SECONDS_PER_MINUTE = 60;
const METRES_PER_QUARTER_MILE = 402.336;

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

export function formatSegmentDistance(distanceM: number): string {
  const { value, symbol } = selectDistanceUnit(distanceM);
  return `${value}\u00a0${symbol}`;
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

/** Selects the unit in which the section was written: 400 m repeats keep that name for a runner who counts miles. */
function selectDistanceUnit(distanceM: number): {
  value: number;
  symbol: string;
  name: string;
} {
  const quarterCount = Math.round(distanceM / METRES_PER_QUARTER_MILE);
  if (Math.abs(quarterCount * METRES_PER_QUARTER_MILE - distanceM) < 1) {
    return { value: quarterCount / 4, symbol: 'mi', name: 'mile' };
  }
  return distanceM < 1000
    ? { value: Math.round(distanceM), symbol: 'm', name: 'metre' }
    : {
        value: Math.round(distanceM / 10) / 100,
        symbol: 'km',
        name: 'kilometre',
      };
}
