export type Vector3 = readonly [x: number, y: number, z: number];

export interface MotionSample {
  /** Seconds on the sensor's clock, from any origin. */
  timeS: number;
  rotationRadPerS: Vector3;
  /** The magnitude of the acceleration, with or without gravity. */
  accelerationMPerS2: number;
}
