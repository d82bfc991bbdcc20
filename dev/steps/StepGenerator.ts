import { createRandom } from '../../domain/math/createRandom';
import type { AccelerationSample } from '../../domain/steps/AccelerationSample';

const GRAVITY_M_PER_S2 = 9.81;
const NOISE_M_PER_S2 = 1;

export interface Movement {
  cadenceSpm: number;
  stepAmplitudeMPerS2: number;
  /** The difference between left and right steps, which is large in a trouser pocket. */
  strideAmplitudeMPerS2: number;
}

export const STANDING: Movement = {
  cadenceSpm: 0,
  stepAmplitudeMPerS2: 0,
  strideAmplitudeMPerS2: 0,
};
export const WALKING: Movement = {
  cadenceSpm: 112,
  stepAmplitudeMPerS2: 3,
  strideAmplitudeMPerS2: 1,
};

export function createRun(cadenceSpm: number): Movement {
  return { cadenceSpm, stepAmplitudeMPerS2: 8, strideAmplitudeMPerS2: 2 };
}

/** Generates a continuous accelerometer signal, one movement after another. */
export class StepGenerator {
  private readonly random = createRandom(1);
  private sampleCount = 0;
  private stepPhaseRad = 0;

  constructor(private readonly rateHz = 50) {}

  generateSamples(movement: Movement, durationS: number): AccelerationSample[] {
    return Array.from({ length: Math.round(durationS * this.rateHz) }, () =>
      this.generateSample(movement),
    );
  }

  private generateSample(movement: Movement): AccelerationSample {
    this.stepPhaseRad +=
      (2 * Math.PI * movement.cadenceSpm) / (60 * this.rateHz);
    return {
      timeS: this.sampleCount++ / this.rateHz,
      accelerationMPerS2:
        GRAVITY_M_PER_S2 +
        movement.stepAmplitudeMPerS2 * Math.sin(this.stepPhaseRad) +
        movement.strideAmplitudeMPerS2 * Math.sin(this.stepPhaseRad / 2) +
        NOISE_M_PER_S2 * (2 * this.random() - 1),
    };
  }
}
