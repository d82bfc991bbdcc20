import type { SwingEvents } from '../../domain/golf/DetectedSwing';
import { clampNumber } from '../../domain/math/clampNumber';
import type { SwingKind, SwingTempo } from '../../model/swing';

const TOP_ANGLES_RAD: Record<SwingKind, number> = { full: 2.5, putt: 0.22 };
const FINISH_HOLD_S = 1;
const RECOVERY_S = 1.5;

/** A swing on a timeline: address, backswing, downswing, follow-through, finish and a slow return. */
export interface SimulatedSwing extends SwingTempo {
  takeawayTimeS: number;
  /** The part of `backswingS` that is spent motionless at the top. */
  pauseS?: number;
  isLeftHanded?: boolean;
}

export function getSwingEvents({
  takeawayTimeS,
  backswingS,
  downswingS,
}: SimulatedSwing): SwingEvents {
  return {
    takeawayTimeS,
    topTimeS: takeawayTimeS + backswingS,
    impactTimeS: takeawayTimeS + backswingS + downswingS,
  };
}

/** Rises smoothly from 0 to 1 while `progress` does. */
function applyEasing(progress: number): number {
  return (1 - Math.cos(Math.PI * clampNumber(progress, 0, 1))) / 2;
}

/** Returns the angle of the arms from address in radians, negative in a right-hander's backswing. */
export function calculateArmAngle(
  swings: readonly SimulatedSwing[],
  timeS: number,
): number {
  return swings.reduce((angleRad, swing) => {
    const { topTimeS, impactTimeS } = getSwingEvents(swing);
    const backswing = applyEasing(
      (timeS - swing.takeawayTimeS) / (swing.backswingS - (swing.pauseS ?? 0)),
    );
    const forwardSwing = applyEasing(
      (timeS - topTimeS) / (2 * swing.downswingS),
    );
    const recovery = applyEasing(
      (timeS - impactTimeS - FINISH_HOLD_S) / RECOVERY_S,
    );
    const direction = swing.isLeftHanded ? -1 : 1;
    return (
      angleRad +
      direction *
        TOP_ANGLES_RAD[swing.kind] *
        (2 * forwardSwing - backswing - recovery)
    );
  }, 0);
}
