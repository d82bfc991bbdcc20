import type { Accelerometer } from '../services/MotionSource';

/** Without a sensor, some browsers send one event with null values, and others send none. */
const FIRST_SAMPLE_TIMEOUT_MS = 2000;

export const accelerometer: Accelerometer = {
  subscribe(listener) {
    const timer = setTimeout(
      () => listener({ type: 'no_sensor' }),
      FIRST_SAMPLE_TIMEOUT_MS,
    );

    function handleMotion({
      accelerationIncludingGravity,
      timeStamp,
    }: DeviceMotionEvent): void {
      const {
        x = null,
        y = null,
        z = null,
      } = accelerationIncludingGravity ?? {};
      if (x !== null && y !== null && z !== null) {
        clearTimeout(timer);
        const sample = {
          timeS: timeStamp / 1000,
          accelerationMPerS2: Math.hypot(x, y, z),
        };
        listener({ type: 'samples', samples: [sample] });
      }
    }

    /** A hidden page receives no motion events. */
    function handleVisibilityChange(): void {
      if (document.hidden) {
        listener({ type: 'stopped' });
      }
    }

    window.addEventListener('devicemotion', handleMotion);
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('devicemotion', handleMotion);
      document.removeEventListener('visibilitychange', handleVisibilityChange);
    };
  },
};
