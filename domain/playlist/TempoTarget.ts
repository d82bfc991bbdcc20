import type { PlaylistTarget } from '../../model/playlist';
import type { Segment } from '../../model/segment';
import type { Shape } from '../../model/tempo';
import { clampNumber } from '../math/clampNumber';

/** A run playlist outlasts its run by this much. */
export const RUN_MARGIN_S = 5 * 60;

/** The tempo over time. A playlist and a generation request both have these fields. */
export type TempoTarget = Pick<
  PlaylistTarget,
  'mode' | 'targetBpm' | 'shape' | 'durationS' | 'goalTimeS' | 'segments'
>;

/** Returns the unrounded tempo at `timeS`. Past the end, the final tempo holds. */
export function getTargetBpm(target: TempoTarget, timeS: number): number {
  const segments = getSegments(target);
  if (segments) {
    const segment = segments.find(({ endS }) => timeS < endS);
    return (segment ?? segments[segments.length - 1]).bpm;
  }
  const shape = getShape(target);
  if (shape && target.durationS) {
    return getShapeBpm(shape, timeS / target.durationS);
  }
  if (target.targetBpm === null) {
    throw new RangeError(
      `A target of mode ${target.mode} has no targetBpm, shape or segments`,
    );
  }
  return target.targetBpm;
}

/** `progress` is the elapsed share of the playlist, and is clamped to 0–1. */
export function getShapeBpm(shape: Shape, progress: number): number {
  const clampedProgress = clampNumber(progress, 0, 1);
  const level =
    shape.curve === 'bell'
      ? Math.sin(Math.PI * clampedProgress)
      : clampedProgress;
  return shape.startBpm + (shape.endBpm - shape.startBpm) * level;
}

export function isWorkout({ mode }: TempoTarget): boolean {
  return mode === 'run' || mode === 'ride';
}

export function getShape({ mode, shape }: TempoTarget): Shape | null {
  return mode === 'tempo' ? shape : null;
}

/** Returns the segments of a ride or an interval run, and null for any other target. */
export function getSegments(target: TempoTarget): Segment[] | null {
  return isWorkout(target) && target.segments?.length ? target.segments : null;
}

/** Returns whether the tempo is the same at all times. */
export function isSteady(target: TempoTarget): boolean {
  return !getShape(target) && !getSegments(target);
}

/** Returns the time that each segment's tracks fill. The last segment of a run includes RUN_MARGIN_S. */
export function getSegmentDurationsS(target: TempoTarget): number[] {
  const segments = getSegments(target) ?? [];
  return segments.map(({ startS, endS }, index) => {
    const isLast = index === segments.length - 1;
    return endS - startS + (isLast ? getMarginS(target) : 0);
  });
}

/** Returns the minimum length of a playlist for `target`. */
export function getRequiredDurationS(target: TempoTarget): number {
  const segments = getSegments(target);
  if (segments) {
    return segments[segments.length - 1].endS + getMarginS(target);
  }
  const durationS = target.mode === 'run' ? target.goalTimeS : target.durationS;
  return (durationS ?? 0) + getMarginS(target);
}

function getMarginS({ mode }: TempoTarget): number {
  return mode === 'run' ? RUN_MARGIN_S : 0;
}
