import type { MotionSample } from '../domain/golf/motion/MotionSample';
import type { AccelerationSample } from '../domain/steps/AccelerationSample';
import type { Unsubscribe } from './ListenerSet';

export type SensorEvent<Sample> =
  | { type: 'samples'; samples: Sample[] }
  /** After `stopped`, the samples may resume with a new clock. */
  | { type: 'stopped' | 'permission_denied' | 'no_sensor' };

export interface SensorSource<Sample> {
  /** The sensor runs until the returned function is called. */
  subscribe(listener: (event: SensorEvent<Sample>) => void): Unsubscribe;
}

/** The gyroscope and accelerometer of the phone or of a paired watch. */
export type MotionSource = SensorSource<MotionSample>;

/** The phone's accelerometer alone, at a rate that suits steps. */
export type Accelerometer = SensorSource<AccelerationSample>;
