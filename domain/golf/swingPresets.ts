import type { SwingKind, SwingSample, SwingTempo } from '../../model/swing';
import { findMinBy } from '../math/extrema';
import { scaleToUnitRange } from '../math/scaleToUnitRange';
import { calculateSwingDuration, SUBDIVISION_COUNTS } from './swingTempo';

/** In order of increasing duration. */
export const SWING_PRESETS = ['quick', 'tour', 'smooth'] as const;
export type SwingPreset = (typeof SWING_PRESETS)[number];

const FULL_SWINGS: Record<SwingPreset, SwingSample> = {
  quick: { backswingS: 0.7, downswingS: 0.23 },
  tour: { backswingS: 0.8, downswingS: 0.27 },
  smooth: { backswingS: 0.9, downswingS: 0.3 },
};

/** How far the comparison scale extends past the shortest and the longest preset. */
const SCALE_MARGIN_S = 0.07;

export function getPresetDuration(preset: SwingPreset): number {
  return calculateSwingDuration(FULL_SWINGS[preset]);
}

/** A putt keeps the duration of the preset and splits it 2:1. */
export function getPresetSwing(
  preset: SwingPreset,
  kind: SwingKind,
): SwingTempo {
  if (kind === 'full') {
    return { ...FULL_SWINGS[preset], kind };
  }
  const durationS = getPresetDuration(preset);
  const downswingS = durationS / SUBDIVISION_COUNTS.putt;
  return { backswingS: durationS - downswingS, downswingS, kind };
}

export function findNearestPreset(durationS: number): SwingPreset {
  return findMinBy(SWING_PRESETS, preset =>
    Math.abs(durationS - getPresetDuration(preset)),
  );
}

/** Returns the position of `durationS` on the comparison scale, clamped to 0 (quick) to 1 (smooth). */
export function calculateScalePosition(durationS: number): number {
  const startS = getPresetDuration('quick') - SCALE_MARGIN_S;
  const endS = getPresetDuration('smooth') + SCALE_MARGIN_S;
  return scaleToUnitRange(durationS, startS, endS);
}
