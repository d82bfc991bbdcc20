import type {
  MotionSample,
  Vector3,
} from '../../domain/golf/motion/MotionSample';
import { createRandom } from '../../domain/math/createRandom';
import { calculateArmAngle, type SimulatedSwing } from './swingModel';

const ARM_LENGTH_M = 0.6;
const GRAVITY_M_PER_S2 = 9.81;
const NOISE_RAD_PER_S = 0.01;
const DERIVATIVE_STEP_S = 0.001;

interface MotionOptions {
  swings: readonly SimulatedSwing[];
  startTimeS?: number;
  endTimeS: number;
  rateHz?: number;
  /** The unit vector of the swing's axis in the sensor's frame, which depends on the grip. */
  axis?: Vector3;
  biasRadPerS?: number;
  /** The random delay of each sample as a fraction of the sample interval. */
  jitter?: number;
}

/** Returns the samples of a sensor in the hands of a golfer who makes `swings`. */
export function generateMotion({
  swings,
  startTimeS = 0,
  endTimeS,
  rateHz = 100,
  axis = [0.36, 0.48, 0.8],
  biasRadPerS = 0,
  jitter = 0,
}: MotionOptions): MotionSample[] {
  const random = createRandom(Math.round(startTimeS * rateHz));
  return Array.from(
    { length: Math.round((endTimeS - startTimeS) * rateHz) },
    (_, index) => {
      const timeS = startTimeS + (index + jitter * random()) / rateHz;
      const rateRadPerS =
        (calculateArmAngle(swings, timeS + DERIVATIVE_STEP_S) -
          calculateArmAngle(swings, timeS)) /
        DERIVATIVE_STEP_S;
      const [x, y, z] = axis.map(
        component =>
          component * rateRadPerS +
          biasRadPerS +
          NOISE_RAD_PER_S * (2 * random() - 1),
      );
      return {
        timeS,
        rotationRadPerS: [x, y, z],
        accelerationMPerS2: GRAVITY_M_PER_S2 + ARM_LENGTH_M * rateRadPerS ** 2,
      };
    },
  );
}
