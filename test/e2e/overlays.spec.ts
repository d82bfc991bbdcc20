import { clickButton, expect, test } from './fixtures';
import { enterTimes, openGolfMode } from './swingSteps';

test('a toast appears above Generate and the mini player', async ({ page }) => {
  await openGolfMode(page);
  await clickButton(page, 'Generate');
  await clickButton(page, 'Listen');
  await clickButton(page, 'Minimise');
  await clickButton(page, 'Back');
  await enterTimes(page, '0.80', '0.27');

  await clickButton(page, /Delete/);

  const undoButton = page.getByRole('button', { name: 'Undo' });
  // A trial click waits for the end of the animation.
  await undoButton.click({ trial: true });
  const undoBox = await undoButton.boundingBox();
  const generateBox = await page
    .getByRole('button', { name: 'Generate' })
    .boundingBox();
  expect(undoBox!.y + undoBox!.height).toBeLessThan(generateBox!.y);
});

test('a tap outside a sheet closes it', async ({ page }) => {
  await page.goto('/profile');
  await clickButton(page, /Units/);
  await page.getByRole('dialog').waitFor();

  await page.touchscreen.tap(200, 20);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
