import type { Page } from '@playwright/test';
import { clickButton, expect, test } from './fixtures';
import { openFirstPlaylistMenu, openShelfWithPlaylist } from './shelfSteps';
import { enterTimes, openGolfMode } from './swingSteps';

/** Returns a handle to an array that gets the bottom edge of the toast's text in each frame. */
function recordToastBottoms(page: Page) {
  return page.evaluateHandle(() => {
    const bottoms: number[] = [];
    requestAnimationFrame(function recordFrame() {
      const toast = document.querySelector(
        '[data-testid=toastAnimatedContainer] [role=alert]',
      );
      if (toast) {
        bottoms.push(toast.getBoundingClientRect().bottom);
      }
      requestAnimationFrame(recordFrame);
    });
    return bottoms;
  });
}

test('a toast appears above Generate and the mini player', async ({ page }) => {
  await openGolfMode(page);
  await clickButton(page, 'Generate');
  await clickButton(page, 'Listen');
  await clickButton(page, 'Minimise');
  await clickButton(page, 'Back');
  await enterTimes(page, '0.80', '0.27');

  await clickButton(page, /Delete/);

  const undoButton = page.getByRole('button', { name: 'Undo' });
  // A trial click waits until the position is stable after the change of screen.
  await undoButton.click({ trial: true });
  const undoBox = await undoButton.boundingBox();
  const generateBox = await page
    .getByRole('button', { name: 'Generate' })
    .boundingBox();
  expect(undoBox!.y + undoBox!.height).toBeLessThan(generateBox!.y);
});

test('a toast covers the tab bar in no frame', async ({ page, backend }) => {
  await openShelfWithPlaylist(page, backend);
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  const toastBottoms = await recordToastBottoms(page);

  await openFirstPlaylistMenu(page);
  await clickButton(page, 'Delete');
  await clickButton(page, 'Undo');

  const maxBottom = Math.max(...(await toastBottoms.jsonValue()));
  expect(maxBottom).toBeGreaterThan(0);
  expect(maxBottom).toBeLessThan(tabBarBox!.y);
});

test('a tap outside a sheet closes it', async ({ page }) => {
  await page.goto('/profile');
  await clickButton(page, /Units/);
  await page.getByRole('dialog').waitFor();

  await page.touchscreen.tap(200, 20);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a drag on the header of a sheet closes it', async ({ page }) => {
  await page.goto('/profile');
  await clickButton(page, /Units/);
  await page.getByRole('heading', { name: 'Units' }).hover();

  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 3 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tap outside a sheet asks about unsaved input', async ({ page }) => {
  await page.goto('/profile');
  await clickButton(page, /Height/);
  await page.getByRole('dialog').locator('input:focus').fill('5');

  await page.touchscreen.tap(200, 20);

  await expect(page.getByText('Close without saving?')).toBeVisible();
});

test("the browser's Back hides a sheet with its tab", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, /Units/);
  await page.getByRole('dialog').waitFor();

  await page.goBack();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
