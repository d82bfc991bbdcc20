/**
 * Finds full swings in the motion of a video, without a pose model. The golfer almost stops at the
 * top, which is a minimum of the speed. Impact is the next time that the motion is lowest in the
 * frame, which is a maximum of the vertical centroid. Each such pair is scored for the shape of a swing.
 */
import { calculateMean } from '../../math/statistics';
import {
  createDetectedSwing,
  type DetectedSwing,
  type SwingIndices,
} from '../DetectedSwing';
import {
  findMaximumIndex,
  findPeakIndices,
  findPreviousIndexBelow,
  type Signal,
} from '../signal';
import { splitAtGaps } from '../splitAtGaps';
import { findTakeaway } from './findTakeaway';
import type { FrameMotion } from './measureFrameMotion';
import { scoreSwingShape, type SwingCandidate } from './scoreSwingShape';
import {
  countVideoSamples,
  createVideoSignals,
  VIDEO_RATE_HZ,
  type VideoSignals,
} from './videoSignals';

/** The limits of the time from the speed minimum to impact. */
const MIN_DESCENT_S = 0.15;
const MAX_DESCENT_S = 0.7;
/** Shorter phases than these are faster than any golfer's. */
const MIN_DOWNSWING_S = 0.1;
const MIN_BACKSWING_S = 0.35;
/** The downswing starts when the speed has risen by this fraction of its range. */
const TOP_THRESHOLD = 0.1;
/** Below this fraction of the downswing's mean speed, the golfer is pausing at the top. */
const PAUSE_THRESHOLD = 0.3;
/** Above the scores of waggles, rehearsals and camera movements, which reach 0.1. */
const MIN_SCORE = 0.12;
/** The swings of one video score alike. A much lower score is a waggle or the recovery. */
const MIN_RELATIVE_SCORE = 0.4;
/** Two closer impacts belong to one swing. */
const SWING_SEPARATION_S = 2.5;
/** The trace changes sign over about this time, because speed itself has no direction. */
const TRACE_REVERSAL_S = 0.12;

function createCandidate(
  speed: Signal,
  reversalIndex: number,
  impactIndex: number,
): SwingCandidate {
  const pauseSpeed =
    PAUSE_THRESHOLD * calculateMean(speed.slice(reversalIndex, impactIndex));
  let backswingEndIndex = reversalIndex;
  while (backswingEndIndex > 0 && speed[backswingEndIndex] < pauseSpeed) {
    backswingEndIndex--;
  }
  return { backswingEndIndex, reversalIndex, impactIndex };
}

/** Returns the candidates that score high enough, best first. */
function findCandidates(signals: VideoSignals): SwingCandidate[] {
  const impactIndices = findPeakIndices(signals.centroid);
  const candidates = findPeakIndices(signals.speed.map(value => -value))
    .flatMap(reversalIndex =>
      impactIndices
        .filter(impactIndex => {
          const descentS = (impactIndex - reversalIndex) / VIDEO_RATE_HZ;
          return descentS >= MIN_DESCENT_S && descentS <= MAX_DESCENT_S;
        })
        .map(impactIndex =>
          createCandidate(signals.speed, reversalIndex, impactIndex),
        ),
    )
    .map(candidate => ({
      ...candidate,
      score: scoreSwingShape(signals, candidate),
    }))
    .sort((left, right) => right.score - left.score);
  return candidates.filter(
    ({ score }) =>
      score >= Math.max(MIN_SCORE, MIN_RELATIVE_SCORE * candidates[0].score),
  );
}

function locateEvents(
  { speed, lowSpeed }: VideoSignals,
  { backswingEndIndex, reversalIndex, impactIndex }: SwingCandidate,
): SwingIndices {
  const peakIndex = findMaximumIndex(speed, reversalIndex, impactIndex);
  const topSpeed =
    speed[reversalIndex] +
    TOP_THRESHOLD * (speed[peakIndex] - speed[reversalIndex]);
  return {
    takeawayIndex: findTakeaway(lowSpeed, backswingEndIndex),
    topIndex: findPreviousIndexBelow(speed, peakIndex, topSpeed),
    impactIndex,
  };
}

function isPlausibleSwing({
  takeawayIndex,
  topIndex,
  impactIndex,
}: SwingIndices): boolean {
  const backswingS = (topIndex - takeawayIndex) / VIDEO_RATE_HZ;
  const downswingS = (impactIndex - topIndex) / VIDEO_RATE_HZ;
  return (
    backswingS >= MIN_BACKSWING_S &&
    downswingS >= MIN_DOWNSWING_S &&
    backswingS > downswingS
  );
}

function detectInRun(motions: readonly FrameMotion[]): DetectedSwing[] {
  const signals = createVideoSignals(motions);
  const swings: SwingIndices[] = [];
  for (const candidate of findCandidates(signals)) {
    const isOverlapping = swings.some(
      ({ impactIndex }) =>
        Math.abs(impactIndex - candidate.impactIndex) <
        countVideoSamples(SWING_SEPARATION_S),
    );
    const swing = isOverlapping ? null : locateEvents(signals, candidate);
    if (swing && isPlausibleSwing(swing)) {
      swings.push(swing);
    }
  }
  return swings
    .sort((left, right) => left.impactIndex - right.impactIndex)
    .map(swing => {
      const signedSpeed = signals.speed.map(
        (value, index) =>
          value *
          Math.tanh(
            (index - swing.topIndex) / countVideoSamples(TRACE_REVERSAL_S),
          ),
      );
      return createDetectedSwing(
        swing,
        signedSpeed,
        motions[0].timeS,
        VIDEO_RATE_HZ,
      );
    });
}

/** Returns the full swings in `motions`, in recording order. A putt has too little vertical travel to be found. */
export function detectVideoSwings(
  motions: readonly FrameMotion[],
): DetectedSwing[] {
  return splitAtGaps(motions).flatMap(detectInRun);
}
