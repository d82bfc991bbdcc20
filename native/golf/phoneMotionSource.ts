import { Platform } from 'react-native';
import {
  accelerometer,
  gyroscope,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import type { MotionSource } from '../../services/MotionSource';

/** On Android the library drops each sample that arrives early, so 5 ms yields 100 to 200 Hz. */
const SAMPLE_INTERVAL_MS = Platform.OS === 'android' ? 5 : 10;
/** iOS reports acceleration in g, and Android in m/s². */
const M_PER_S2_PER_UNIT = Platform.OS === 'ios' ? 9.80665 : 1;

export const phoneMotionSource: MotionSource = {
  subscribe(listener) {
    // Android reads the interval only when it registers the sensor.
    setUpdateIntervalForType('accelerometer', SAMPLE_INTERVAL_MS);
    setUpdateIntervalForType('gyroscope', SAMPLE_INTERVAL_MS);

    let accelerationMPerS2 = 0;
    const reportMissingSensor = (): void => listener({ type: 'no_sensor' });
    const subscriptions = [
      accelerometer.subscribe({
        next({ x, y, z }) {
          accelerationMPerS2 = Math.hypot(x, y, z) * M_PER_S2_PER_UNIT;
        },
        error: reportMissingSensor,
      }),
      gyroscope.subscribe({
        next({ x, y, z, timestamp }) {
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
        error: reportMissingSensor,
      }),
    ];
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  },
};
