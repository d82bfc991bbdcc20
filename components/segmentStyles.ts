import { formatClock } from '../domain/format/time';
import type { Segment } from '../model/segment';
import type { ColorName } from '../theme/colors';
import type { IconName } from './Icon';

export const SEGMENT_STYLES: Record<
  Segment['type'],
  { label: string; icon: IconName; color: ColorName }
> = {
  climb: { label: 'Climb', icon: 'trending-up', color: 'highlight' },
  cruise: { label: 'Cruise', icon: 'trending-neutral', color: 'accent' },
  descent: { label: 'Descent', icon: 'trending-down', color: 'descent' },
  warmUp: { label: 'Warm-up', icon: 'weather-sunset-up', color: 'accent' },
  fast: { label: 'Fast', icon: 'run-fast', color: 'highlight' },
  easy: { label: 'Easy', icon: 'run', color: 'success' },
  coolDown: {
    label: 'Cool-down',
    icon: 'weather-sunset-down',
    color: 'accent',
  },
};

/** Returns "Climb at 12:30". */
export function describeSegment({ type, startS }: Segment): string {
  return `${SEGMENT_STYLES[type].label} at ${formatClock(startS)}`;
}
