import type { Page } from '@playwright/test';
import { generateMotion } from '../../dev/golf/generateMotion';
import type { SimulatedSwing } from '../../dev/golf/swingModel';
import { clickButton } from './fixtures';

export async function openGolfMode(page: Page) {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Golf' }).click();
}

export async function enterTimes(
  page: Page,
  backswing: string,
  downswing: string,
) {
  await clickButton(page, 'Enter times');
  await page.getByRole('textbox', { name: 'Backswing' }).fill(backswing);
  await page.getByRole('textbox', { name: 'Downswing' }).fill(downswing);
  await clickButton(page, 'See result');
}

/** Hides the event with which Chromium reports that it has no sensor. Call it before loading the page. */
export function suppressBrowserMotion(page: Page) {
  return page.addInitScript(() =>
    window.addEventListener(
      'devicemotion',
      event => event.isTrusted && event.stopImmediatePropagation(),
    ),
  );
}

/** Dispatches three seconds of `devicemotion` events at once. */
export function dispatchMotion(page: Page, swings: SimulatedSwing[]) {
  return page.evaluate(
    samples => {
      for (const { timeS, rotationRadPerS, accelerationMPerS2 } of samples) {
        const [alpha, beta, gamma] = rotationRadPerS.map(
          rate => (rate * 180) / Math.PI,
        );
        const event = new DeviceMotionEvent('devicemotion', {
          rotationRate: { alpha, beta, gamma },
          accelerationIncludingGravity: { x: 0, y: 0, z: accelerationMPerS2 },
        });
        window.dispatchEvent(
          Object.defineProperty(event, 'timeStamp', { value: timeS * 1000 }),
        );
      }
    },
    generateMotion({ swings, endTimeS: 3 }),
  );
}

export function createFullSwing(
  backswingS: number,
  downswingS = 0.27,
): SimulatedSwing {
  return { kind: 'full', takeawayTimeS: 0.8, backswingS, downswingS };
}
