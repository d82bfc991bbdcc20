export interface AccelerationSample {
  /** On the sensor's clock, because samples can arrive late and in bursts. */
  timeS: number;
  /** The magnitude, with gravity. It does not depend on the phone's orientation. */
  accelerationMPerS2: number;
}
