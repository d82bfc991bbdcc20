import type { SwingKind } from '../../../model/swing';
import { detectMotionSwings, SWING_LIMITS } from '../motion/detectMotionSwings';
import type { MotionSample } from '../motion/MotionSample';
import {
  findSignalFault,
  type MissReason,
  selectCompleteSwing,
  type SwingRecorder,
} from './SwingRecorder';
import { TimeBuffer } from './TimeBuffer';

/** Below this angular speed, the movement is the tremor of hands at rest. */
const REST_SPEED_RAD_PER_S = 0.15;
/** The detector needs the follow-through to tell a swing from waving. */
const LOOKAHEAD_S = 0.8;

function classifyMovement(
  peakSpeedRadPerS: number,
  kind: SwingKind,
): MissReason {
  if (peakSpeedRadPerS < REST_SPEED_RAD_PER_S) {
    return 'no_movement';
  }
  if (peakSpeedRadPerS < SWING_LIMITS[kind].minPeakSpeedRadPerS) {
    return 'too_gentle';
  }
  const hasFullSwingSpeed =
    peakSpeedRadPerS >= SWING_LIMITS.full.minPeakSpeedRadPerS;
  return kind === 'putt' && hasFullSwingSpeed ? 'too_large' : 'unclear';
}

export function createMotionRecorder(
  kind: SwingKind,
): SwingRecorder<MotionSample> {
  const samples = new TimeBuffer<MotionSample>();
  let peakSpeedRadPerS = 0;
  return {
    addSample(sample) {
      samples.addItem(sample);
      peakSpeedRadPerS = Math.max(
        peakSpeedRadPerS,
        Math.hypot(...sample.rotationRadPerS),
      );
    },
    findSwing: () =>
      selectCompleteSwing(
        detectMotionSwings(samples.items, kind),
        samples,
        LOOKAHEAD_S,
      ),
    explainMiss: () =>
      findSignalFault(samples) ?? classifyMovement(peakSpeedRadPerS, kind),
  };
}
