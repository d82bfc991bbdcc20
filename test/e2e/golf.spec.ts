import { clickButton, expect, test } from './fixtures';
import {
  createFullSwing,
  dispatchMotion,
  enterTimes,
  openGolfMode,
  suppressBrowserMotion,
} from './swingSteps';

const COUNTDOWN_END_MS = 4000;

test('acceptance 5: 0.80 and 0.27 give ratio 3.0, 112 BPM and a marker at Tour', async ({
  page,
}) => {
  await openGolfMode(page);

  await enterTimes(page, '0.80', '0.27');

  await expect(
    page.getByRole('heading', { name: 'Closest to Tour' }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: '3.0 : 1 ratio' }),
  ).toBeVisible();
  await expect(page.getByRole('status', { name: '112 BPM' })).toBeVisible();
});

test('captures a swing from the motion events of a browser', async ({
  page,
}) => {
  await suppressBrowserMotion(page);
  await page.clock.install();
  await page.goto('/swing/measure/phone/full');
  await page.getByRole('button', { name: 'Start' }).waitFor();
  // The capture times out unless the clock stops between the steps.
  await page.clock.pauseAt(Date.now() + 60_000);
  await clickButton(page, 'Start');
  await page.getByText('Connecting…').waitFor();
  await dispatchMotion(page, []);
  await page.clock.runFor(COUNTDOWN_END_MS);
  await page.getByText('Swing now').waitFor();

  await dispatchMotion(page, [createFullSwing(0.85)]);
  await page.clock.resume();

  await expect(
    page.getByRole('img', { name: /backswing 0.8\d s, downswing 0.2[678] s/ }),
  ).toBeVisible();
});
