import type {
  SwingKind,
  SwingMeasure,
  SwingSample,
  SwingTempo,
} from '../../model/swing';
import { formatCount } from '../format/numbers';
import { calculateMean } from '../math/statistics';
import {
  findNearestPreset,
  getPresetDuration,
  type SwingPreset,
} from './swingPresets';
import { calculateSwingRatio, calculateSwingRhythm } from './swingTempo';

export const KIND_NAMES: Record<SwingKind, string> = {
  full: 'Full swing',
  putt: 'Putt',
};
export const KIND_NOUNS: Record<SwingKind, string> = {
  full: 'swing',
  putt: 'putt',
};
export const PRESET_NAMES: Record<SwingPreset, string> = {
  quick: 'Quick',
  tour: 'Tour',
  smooth: 'Smooth',
};
export const METHOD_NAMES: Record<SwingMeasure['method'], string> = {
  phone: 'Phone',
  camera: 'Camera',
  watch: 'Watch',
  manual: 'Entered',
  preset: 'Preset',
};

/** Returns "1.07 s". */
export function formatSeconds(durationS: number): string {
  return `${durationS.toFixed(2)} s`;
}

/** Returns "0.80 + 0.27 s". */
export function formatSwingTimes({
  backswingS,
  downswingS,
}: SwingSample): string {
  return `${backswingS.toFixed(2)} + ${formatSeconds(downswingS)}`;
}

/** Returns "3.0 : 1", with no-break spaces. */
export function formatSwingRatio(swing: SwingSample): string {
  return `${calculateSwingRatio(swing).toFixed(1)}\u00A0:\u00A01`;
}

/** Returns "0.03 s slower" or "0.03 s quicker", or null for a difference that rounds to 0. */
function formatDurationDifference(differenceS: number): string | null {
  if (Math.round(Math.abs(differenceS) * 100) === 0) {
    return null;
  }
  return `${formatSeconds(Math.abs(differenceS))} ${differenceS > 0 ? 'slower' : 'quicker'}`;
}

export function describePresetDifference(
  durationS: number,
  kind: SwingKind,
): string {
  const difference = formatDurationDifference(
    durationS - getPresetDuration(findNearestPreset(durationS)),
  );
  return difference === null
    ? `Your ${KIND_NOUNS[kind]} matches the preset.`
    : `Your ${KIND_NOUNS[kind]} is ${difference} than the preset.`;
}

/** Tells the golfer how to count the beats. */
export function describeRhythm(swing: SwingTempo): string {
  const { beatCount, halfTimeBpm } = calculateSwingRhythm(swing);
  if (beatCount < 1) {
    return `This ${KIND_NOUNS[swing.kind]} is shorter than the fastest beat, so impact falls between beats.`;
  }
  return halfTimeBpm === null
    ? `Start on a beat. Impact is ${formatCount(beatCount, 'beat')} later.`
    : `4 beats to impact, or 2 at half time (${halfTimeBpm} BPM).`;
}

/** Compares the last of `durationsS` with the mean of those before it. */
export function describeTrend(durationsS: readonly number[]): string {
  if (durationsS.length < 2) {
    return 'Measure again to see your trend.';
  }
  const difference = formatDurationDifference(
    durationsS[durationsS.length - 1] - calculateMean(durationsS.slice(0, -1)),
  );
  return difference === null
    ? 'Your latest matches your usual time.'
    : `Your latest is ${difference} than usual.`;
}
