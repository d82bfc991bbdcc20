import {
  EFFORT_NAMES,
  getSegmentName,
  SEGMENT_TYPE_NAMES as NAMES,
} from '../domain/format/segmentText';
import type { Effort, Segment } from '../model/segment';
import type { ColorName } from '../theme/colors';
import type { IconName } from './Icon';

interface SegmentStyle {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const SEGMENT_STYLES: Record<Segment['type'], SegmentStyle> = {
  climb: { label: NAMES.climb, icon: 'trending-up', color: 'highlight' },
  cruise: { label: NAMES.cruise, icon: 'trending-neutral', color: 'accent' },
  descent: { label: NAMES.descent, icon: 'trending-down', color: 'descent' },
  warmUp: { label: NAMES.warmUp, icon: 'weather-sunset-up', color: 'accent' },
  fast: { label: NAMES.fast, icon: 'run-fast', color: 'highlight' },
  easy: { label: NAMES.easy, icon: 'run', color: 'success' },
  coolDown: {
    label: NAMES.coolDown,
    icon: 'weather-sunset-down',
    color: 'accent',
  },
};

export const EFFORT_STYLES: Record<Effort, SegmentStyle> = {
  easy: { label: EFFORT_NAMES.easy, icon: 'speedometer-slow', color: 'accent' },
  steady: {
    label: EFFORT_NAMES.steady,
    icon: 'speedometer-medium',
    color: 'warning',
  },
  hard: { label: EFFORT_NAMES.hard, icon: 'speedometer', color: 'highlight' },
  allOut: { label: EFFORT_NAMES.allOut, icon: 'fire', color: 'error' },
};

/** A workout's segment is styled by its effort, and any other by its type. */
export function getSegmentStyle(segment: Segment): SegmentStyle {
  const { effort, type } = segment;
  return {
    ...(effort ? EFFORT_STYLES[effort] : SEGMENT_STYLES[type]),
    label: getSegmentName(segment),
  };
}
