import type { MotionSource } from '../../services/MotionSource';

const RADIANS_PER_DEGREE = Math.PI / 180;

export const phoneMotionSource: MotionSource = {
  subscribe(listener) {
    function handleMotion({
      rotationRate,
      accelerationIncludingGravity: acceleration,
      timeStamp,
    }: DeviceMotionEvent): void {
      // A browser without a gyroscope sends an event with null values.
      if (typeof rotationRate?.alpha !== 'number') {
        listener({ type: 'no_sensor' });
        return;
      }
      const [x, y, z] = [
        rotationRate.alpha,
        rotationRate.beta,
        rotationRate.gamma,
      ].map(rate => (rate ?? 0) * RADIANS_PER_DEGREE);
      const accelerationMPerS2 = Math.hypot(
        acceleration?.x ?? 0,
        acceleration?.y ?? 0,
        acceleration?.z ?? 0,
      );
      listener({
        type: 'samples',
        samples: [
          {
            timeS: timeStamp / 1000,
            rotationRadPerS: [x, y, z],
            accelerationMPerS2,
          },
        ],
      });
    }

    window.addEventListener('devicemotion', handleMotion);
    return () => window.removeEventListener('devicemotion', handleMotion);
  },
};
