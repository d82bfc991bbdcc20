import { Platform } from 'react-native';
import {
  accelerometer,
  gyroscope,
  setUpdateIntervalForType,
  type SensorData,
} from 'react-native-sensors';
import type { Unsubscribe } from '../services/ListenerSet';

interface SensorListener {
  onData(data: SensorData): void;
  onUnavailable(): void;
}

/** Delivers every sample of a sensor, which is shared with its other subscribers. */
export function subscribeToSensor(
  type: 'accelerometer' | 'gyroscope',
  intervalMs: number,
  listener: SensorListener,
): Unsubscribe {
  let hasStarted = false;
  let isCancelled = false;

  setUpdateIntervalForType(type, intervalMs);
  const subscription = { accelerometer, gyroscope }[type].subscribe({
    next(data) {
      if (!hasStarted && Platform.OS === 'android') {
        // The sensor keeps the rate at which it was registered. From then on, the library uses the
        // interval only to drop samples by arrival time, which loses all but one of each burst.
        setUpdateIntervalForType(type, 0);
      }
      hasStarted = true;
      if (isCancelled) {
        subscription.unsubscribe();
      } else {
        listener.onData(data);
      }
    },
    error() {
      if (!isCancelled) {
        listener.onUnavailable();
      }
    },
  });

  return () => {
    isCancelled = true;
    // The library never stops a sensor that is unsubscribed while it starts, so that case waits for a sample.
    if (hasStarted) {
      subscription.unsubscribe();
    }
  };
}
