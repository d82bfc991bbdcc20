import type { MotionSource } from '../../services/MotionSource';
import { calculateAccelerationMPerS2 } from '../accelerometer';
import { subscribeToSensor } from '../subscribeToSensor';

const SAMPLE_INTERVAL_MS = 10;

export const phoneMotionSource: MotionSource = {
  subscribe(listener) {
    let accelerationMPerS2 = 0;
    const onUnavailable = (): void => listener({ type: 'no_sensor' });
    const stopAccelerometer = subscribeToSensor(
      'accelerometer',
      SAMPLE_INTERVAL_MS,
      {
        onData(data) {
          accelerationMPerS2 = calculateAccelerationMPerS2(data);
        },
        onUnavailable,
      },
    );
    const stopGyroscope = subscribeToSensor('gyroscope', SAMPLE_INTERVAL_MS, {
      onData({ x, y, z, timestamp }) {
        listener({
          type: 'samples',
          samples: [
            {
              timeS: timestamp / 1000,
              rotationRadPerS: [x, y, z],
              accelerationMPerS2,
            },
          ],
        });
      },
      onUnavailable,
    });
    return () => {
      stopAccelerometer();
      stopGyroscope();
    };
  },
};
