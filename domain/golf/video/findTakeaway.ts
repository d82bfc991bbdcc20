import { calculateMean, calculateQuantile } from '../../math/statistics';
import {
  findMaximumIndex,
  findPreviousIndexBelow,
  type Signal,
  sliceSignal,
} from '../signal';
import { countVideoSamples } from './videoSignals';

/** The low motion peaks between these two times before the end of the backswing. */
const PEAK_WINDOW_S = 1;
const TOP_MARGIN_S = 0.1;
/** The golfer is at address for at least REST_QUANTILE of this time before the backswing. */
const REST_WINDOW_S = 1.8;
const REST_QUANTILE = 0.15;
/** The speed rises about linearly up to this fraction of its range. */
const RAMP_END_THRESHOLD = 0.7;
/** Holds the ramp and the end of the address, but no earlier waggle. */
const FIT_WINDOW_S = 0.6;
/** Smoothing spreads the start of the ramp backwards by about this much. */
const SMOOTHING_LEAD_S = 0.025;

/** Returns the index at which a constant followed by a linear ramp fits `signal` with the least squared error. */
function fitRampStart(signal: Signal): number {
  const mean = calculateMean(signal);
  const correlations = signal.slice(0, -1).map((_, startIndex) => {
    let rampSum = 0;
    let rampSquareSum = 0;
    let covariance = 0;
    for (let ramp = 1; startIndex + ramp < signal.length; ramp++) {
      rampSum += ramp;
      rampSquareSum += ramp * ramp;
      covariance += ramp * (signal[startIndex + ramp] - mean);
    }
    return covariance / Math.sqrt(rampSquareSum - rampSum ** 2 / signal.length);
  });
  return findMaximumIndex(correlations, 0, correlations.length);
}

/** Returns the level of `speed` at address, from the range before `endIndex`. */
export function estimateRestSpeed(speed: Signal, endIndex: number): number {
  return calculateQuantile(
    sliceSignal(
      speed,
      endIndex - countVideoSamples(REST_WINDOW_S),
      endIndex + 1,
    ),
    REST_QUANTILE,
  );
}

/** Returns the index of the fastest low motion in the backswing that ends at `endIndex`. */
export function findTakeawayPeak(lowSpeed: Signal, endIndex: number): number {
  return findMaximumIndex(
    lowSpeed,
    endIndex - countVideoSamples(PEAK_WINDOW_S),
    endIndex - countVideoSamples(TOP_MARGIN_S),
  );
}

/**
 * Returns the index at which the backswing that ends at `endIndex` starts. The rise of the speed is
 * extrapolated back to rest, because a threshold also responds to a waggle or a forward press.
 */
export function findTakeaway(lowSpeed: Signal, endIndex: number): number {
  const peakIndex = findTakeawayPeak(lowSpeed, endIndex);
  const restSpeed = estimateRestSpeed(lowSpeed, peakIndex);
  const rampEndSpeed =
    restSpeed + RAMP_END_THRESHOLD * (lowSpeed[peakIndex] - restSpeed);
  const rampEndIndex =
    findPreviousIndexBelow(lowSpeed, peakIndex, rampEndSpeed) + 1;
  const startIndex = Math.max(
    0,
    rampEndIndex - countVideoSamples(FIT_WINDOW_S),
  );
  const rampOffset = fitRampStart(lowSpeed.slice(startIndex, rampEndIndex + 1));
  return startIndex + rampOffset + countVideoSamples(SMOOTHING_LEAD_S);
}
