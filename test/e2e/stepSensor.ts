import type { Page } from '@playwright/test';
import { StepGenerator, type Movement } from '../../dev/steps/StepGenerator';

/** Returns a function that dispatches the `devicemotion` events of a movement at once, after those of the previous one. */
export function createMovementDispatcher(page: Page) {
  const generator = new StepGenerator();
  return (movement: Movement, durationS: number) =>
    page.evaluate(
      samples => {
        for (const { timeS, accelerationMPerS2 } of samples) {
          const event = new DeviceMotionEvent('devicemotion', {
            accelerationIncludingGravity: { x: 0, y: 0, z: accelerationMPerS2 },
          });
          window.dispatchEvent(
            Object.defineProperty(event, 'timeStamp', { value: timeS * 1000 }),
          );
        }
      },
      generator.generateSamples(movement, durationS),
    );
}

/** Responds as Safari does after the user has denied permission. */
export function denyMotionPermission(page: Page) {
  return page.evaluate(() => {
    Object.assign(DeviceMotionEvent, {
      requestPermission: async () => 'denied',
    });
  });
}
