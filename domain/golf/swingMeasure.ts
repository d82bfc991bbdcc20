import type {
  CaptureMethod,
  SwingMeasure,
  SwingSample,
  SwingTempo,
} from '../../model/swing';
import { calculateMean, calculateStandardDeviation } from '../math/statistics';
import {
  calculateSwingDuration,
  calculateSwingRatio,
  calculateSwingRhythm,
} from './swingTempo';

/** The fields of a measure that are not derived from its swings. */
export type SwingMeasureInput = Omit<
  SwingMeasure,
  'ratio' | 'consistencyPct' | 'bpm'
>;

export function calculateMeanSwing({
  swings,
  kind,
}: Pick<SwingMeasure, 'swings' | 'kind'>): SwingTempo {
  return {
    backswingS: calculateMean(swings.map(swing => swing.backswingS)),
    downswingS: calculateMean(swings.map(swing => swing.downswingS)),
    kind,
  };
}

/** Returns 100 minus the coefficient of variation of the swing durations, in percent. */
export function calculateConsistency(swings: readonly SwingSample[]): number {
  const durationsS = swings.map(calculateSwingDuration);
  const variation =
    calculateStandardDeviation(durationsS) / calculateMean(durationsS);
  return Math.max(0, 100 - variation * 100);
}

export function createSwingMeasure(input: SwingMeasureInput): SwingMeasure {
  const meanSwing = calculateMeanSwing(input);
  return {
    ...input,
    ratio: calculateSwingRatio(meanSwing),
    consistencyPct: calculateConsistency(input.swings),
    bpm: calculateSwingRhythm(meanSwing).bpm,
  };
}

/** A preset or a manual entry repeats one swing, so its consistency has no meaning. */
export function isCapturedMeasure(
  measure: SwingMeasure,
): measure is SwingMeasure & { method: CaptureMethod } {
  return measure.method !== 'manual' && measure.method !== 'preset';
}
