import type { Locator } from '@playwright/test';
import { clickButton, expect, test } from './fixtures';
import { getTrackRows } from './playlistSteps';

test.use({ reducedMotion: 'no-preference' });

/** Includes the opacity of every ancestor. */
function getEffectiveOpacity(locator: Locator) {
  return locator
    .locator('xpath=ancestor-or-self::*')
    .evaluateAll(elements =>
      elements
        .map(element => Number(getComputedStyle(element).opacity))
        .reduce((product, opacity) => product * opacity, 1),
    );
}

test('the rows of a new playlist fade in completely', async ({ page }) => {
  await page.goto('/');
  const row = getTrackRows(page).first();

  await clickButton(page, 'Generate');
  await row.waitFor();

  await expect.poll(() => getEffectiveOpacity(row)).toBe(1);
});

test('a sheet is removed after its closing animation', async ({ page }) => {
  await page.goto('/profile');
  await clickButton(page, /Units/);
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
