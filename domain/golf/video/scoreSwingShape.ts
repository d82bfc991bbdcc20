import { calculateMean } from '../../math/statistics';
import { type Signal, sliceSignal } from '../signal';
import { estimateRestSpeed, findTakeawayPeak } from './findTakeaway';
import {
  countVideoSamples,
  VIDEO_RATE_HZ,
  type VideoSignals,
} from './videoSignals';

/** The later, faster part of a backswing. */
const BACKSWING_WINDOW_S = 0.5;
/** The hands are highest within this time of the speed minimum. */
const TOP_RADIUS_S = 0.12;
/** The fast part of the movement after impact. */
const FOLLOW_THROUGH_S = 0.4;
/** The hands are up again within this time of impact. */
const FINISH_S = 0.7;

export interface SwingCandidate {
  /** The start of a pause at the top, or else `reversalIndex`. */
  backswingEndIndex: number;
  /** The minimum of the speed before the downswing. */
  reversalIndex: number;
  impactIndex: number;
}

/** A negative factor counts as 0. */
function multiplyFactors(factors: number[]): number {
  return factors.reduce((product, factor) => product * Math.max(0, factor), 1);
}

/** Returns `value` as a fraction of `reference`, and at most 1. */
function calculateFraction(value: number, reference: number): number {
  return value < reference ? value / reference : 1;
}

function findMinimumAtTop(signal: Signal, reversalIndex: number): number {
  const radius = countVideoSamples(TOP_RADIUS_S);
  return Math.min(
    ...sliceSignal(signal, reversalIndex - radius, reversalIndex + radius),
  );
}

function getMovingRange({
  backswingEndIndex,
  impactIndex,
}: SwingCandidate): [startIndex: number, endIndex: number] {
  return [
    Math.max(0, backswingEndIndex - countVideoSamples(BACKSWING_WINDOW_S)),
    impactIndex + countVideoSamples(FOLLOW_THROUGH_S),
  ];
}

/** The golfer moves in all three phases and slows at the top. A rehearsal also slows at the ball. */
function scoreSpeed(
  { speed }: VideoSignals,
  candidate: SwingCandidate,
): number {
  const { backswingEndIndex, reversalIndex, impactIndex } = candidate;
  const [startIndex, endIndex] = getMovingRange(candidate);
  const backswingSpeed = calculateMean(
    speed.slice(startIndex, backswingEndIndex + 1),
  );
  const downswingSpeed = calculateMean(speed.slice(reversalIndex, impactIndex));
  const followThroughSpeed = calculateMean(speed.slice(impactIndex, endIndex));
  return multiplyFactors([
    Math.min(backswingSpeed, downswingSpeed, followThroughSpeed) -
      estimateRestSpeed(speed, startIndex),
    downswingSpeed - speed[reversalIndex],
    calculateFraction(followThroughSpeed, downswingSpeed),
  ]);
}

/** Returns the rate at which the motion descends, in units of the golfer's size per second. */
function scoreDescent(
  { centroid, spread }: VideoSignals,
  candidate: SwingCandidate,
): number {
  const { reversalIndex, impactIndex } = candidate;
  const descent =
    centroid[impactIndex] - findMinimumAtTop(centroid, reversalIndex);
  const golferSize = calculateMean(spread.slice(...getMovingRange(candidate)));
  const durationS = (impactIndex - reversalIndex) / VIDEO_RATE_HZ;
  return descent / golferSize / durationS;
}

/** The motion near the ground stops at the top and at the finish. That of a step or a moving camera does not. */
function scoreRaisedHands(
  { lowSpeed }: VideoSignals,
  { backswingEndIndex, reversalIndex, impactIndex }: SwingCandidate,
): number {
  const takeawaySpeed = lowSpeed[findTakeawayPeak(lowSpeed, backswingEndIndex)];
  const topSpeed = findMinimumAtTop(lowSpeed, reversalIndex);
  const finishSpeed = Math.min(
    ...lowSpeed.slice(impactIndex, impactIndex + countVideoSamples(FINISH_S)),
  );
  return multiplyFactors([
    1 - calculateFraction(topSpeed, takeawaySpeed),
    1 - calculateFraction(finishSpeed, lowSpeed[impactIndex]),
  ]);
}

/** Returns about 1 for a swing that fills the frame, and 0 when any property of a swing is absent. */
export function scoreSwingShape(
  signals: VideoSignals,
  candidate: SwingCandidate,
): number {
  return multiplyFactors([
    scoreSpeed(signals, candidate),
    scoreDescent(signals, candidate),
    scoreRaisedHands(signals, candidate),
  ]);
}
