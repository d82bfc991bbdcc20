import { effortSchema, type Effort } from '../../../model/segment';

/** The value of each kind of target from which a step is steady, hard and all out. */
const EFFORT_THRESHOLDS = {
  ftpFraction: [0.68, 0.9, 1.2],
  powerZone: [3, 4, 6],
  heartRateZone: [3, 4, 5],
  maxHeartRatePct: [75, 85, 95],
  /** The same percentages of 190 bpm. */
  heartRateBpm: [143, 162, 181],
  relativeSpeed: [0.9, 1.02, 1.15],
};

export function classifyEffort(
  kind: keyof typeof EFFORT_THRESHOLDS,
  value: number,
): Effort {
  const level = EFFORT_THRESHOLDS[kind].filter(
    threshold => value >= threshold,
  ).length;
  return effortSchema.options[level];
}
