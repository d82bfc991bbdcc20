import { clickButton, expect, test } from './fixtures';
import {
  createFullSwing,
  dispatchMotion,
  enterTimes,
  openGolfMode,
  suppressBrowserMotion,
} from './swingSteps';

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
  await page.goto('/swing/measure/phone/full');
  await clickButton(page, 'Start');
  await dispatchMotion(page, []);
  await page.getByText('Swing now').waitFor();

  await dispatchMotion(page, [createFullSwing(0.85)]);

  await expect(
    page.getByRole('img', { name: /backswing 0.8\d s, downswing 0.2[678] s/ }),
  ).toBeVisible();
});
