import { Platform } from 'react-native';
import type { SensorData } from 'react-native-sensors';
import type { Accelerometer } from '../services/MotionSource';
import { subscribeToSensor } from './subscribeToSensor';

const SAMPLE_INTERVAL_MS = 20;
/** iOS reports acceleration in g, and Android in m/s². */
const M_PER_S2_PER_UNIT = Platform.OS === 'ios' ? 9.80665 : 1;

export function calculateAccelerationMPerS2({ x, y, z }: SensorData): number {
  return Math.hypot(x, y, z) * M_PER_S2_PER_UNIT;
}

export const accelerometer: Accelerometer = {
  subscribe: listener =>
    subscribeToSensor('accelerometer', SAMPLE_INTERVAL_MS, {
      onData(data) {
        const sample = {
          timeS: data.timestamp / 1000,
          accelerationMPerS2: calculateAccelerationMPerS2(data),
        };
        listener({ type: 'samples', samples: [sample] });
      },
      onUnavailable: () => listener({ type: 'no_sensor' }),
    }),
};
