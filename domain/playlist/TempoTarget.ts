/** The one interpretation of a playlist's target fields. */
import type { PlaylistTarget } from '../../model/playlist';
import type { Segment } from '../../model/segment';
import type { Shape } from '../../model/tempo';
import type { Track } from '../../model/track';
import { clampNumber } from '../math/clampNumber';

/** A run playlist outlasts its run by this much. */
export const RUN_MARGIN_S = 5 * 60;

/** The stored form of a TempoPlan. A playlist and a generation request both have these fields. */
export type TempoTarget = Pick<
  PlaylistTarget,
  'mode' | 'targetBpm' | 'shape' | 'durationS' | 'goalTimeS' | 'segments'
>;

/** The tempo over time. `bpm` is null in a playlist whose target only a newer release can read. */
export type TempoPlan =
  | { type: 'steady'; durationS: number; bpm: number | null }
  | { type: 'shape'; durationS: number; shape: Shape }
  | { type: 'segments'; durationS: number; segments: Segment[] };

/** Ignores the fields that the mode does not use. */
export function getTempoPlan(target: TempoTarget): TempoPlan {
  const { mode, shape, segments } = target;
  if (isRunOrRide(target) && segments?.length) {
    const { endS } = segments[segments.length - 1];
    return { type: 'segments', durationS: endS, segments };
  }
  const durationS = (mode === 'run' ? target.goalTimeS : target.durationS) ?? 0;
  if (mode === 'tempo' && shape) {
    return { type: 'shape', durationS, shape };
  }
  return { type: 'steady', durationS, bpm: target.targetBpm };
}

export function isRunOrRide({ mode }: TempoTarget): boolean {
  return mode === 'run' || mode === 'ride';
}

/** Returns the unrounded tempo at `timeS`, or null if `target` has none. Past the end, the final tempo holds. */
export function findTargetBpm(
  target: TempoTarget,
  timeS: number,
): number | null {
  const plan = getTempoPlan(target);
  switch (plan.type) {
    case 'steady':
      return plan.bpm;
    case 'shape':
      return plan.durationS > 0
        ? getShapeBpm(plan.shape, timeS / plan.durationS)
        : null;
    case 'segments': {
      const { segments } = plan;
      const segment = segments.find(({ endS }) => timeS < endS);
      return (segment ?? segments[segments.length - 1]).bpm;
    }
  }
}

/** `findTargetBpm` for a validated generation request. */
export function getTargetBpm(target: TempoTarget, timeS: number): number {
  const bpm = findTargetBpm(target, timeS);
  if (bpm === null) {
    throw new RangeError(
      `A target of mode ${target.mode} has no targetBpm, shape or segments`,
    );
  }
  return bpm;
}

/** `progress` is the elapsed fraction of the playlist, and is clamped to 0–1. */
export function getShapeBpm(shape: Shape, progress: number): number {
  const clampedProgress = clampNumber(progress, 0, 1);
  const level =
    shape.curve === 'bell'
      ? Math.sin(Math.PI * clampedProgress)
      : clampedProgress;
  return shape.startBpm + (shape.endBpm - shape.startBpm) * level;
}

/** Returns the tempos that the user set: the one target, the ends of a shape, or each segment's. */
export function listTargetBpms(target: TempoTarget): number[] {
  const plan = getTempoPlan(target);
  switch (plan.type) {
    case 'steady':
      return plan.bpm === null ? [] : [plan.bpm];
    case 'shape':
      return [plan.shape.startBpm, plan.shape.endBpm];
    case 'segments':
      return plan.segments.map(({ bpm }) => bpm);
  }
}

/** Returns null for a steady tempo or a shape. */
export function getSegments(target: TempoTarget): Segment[] | null {
  const plan = getTempoPlan(target);
  return plan.type === 'segments' ? plan.segments : null;
}

export function findSegment(
  target: TempoTarget,
  segmentRef: number | null,
): Segment | undefined {
  return segmentRef === null ? undefined : getSegments(target)?.[segmentRef];
}

/**
 * Returns the target of `track` when it starts at `startS`: its segment's tempo, or that at its
 * midpoint. Where `target` has no tempo, the track's own applies.
 */
export function getTrackTargetBpm(
  target: TempoTarget,
  track: Track,
  startS: number,
): number {
  return (
    findSegment(target, track.segmentRef)?.bpm ??
    findTargetBpm(target, startS + track.durationS / 2) ??
    track.matchedBpm
  );
}

/** Returns the minimum length of a playlist for `target`. */
export function getRequiredDurationS(target: TempoTarget): number {
  const marginS = target.mode === 'run' ? RUN_MARGIN_S : 0;
  return getTempoPlan(target).durationS + marginS;
}
