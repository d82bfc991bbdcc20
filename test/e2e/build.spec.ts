import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { clickButton, expect, test } from './fixtures';
import { getTracks } from './playlistSteps';
import { dragWithTouch } from './touchSteps';

test.beforeEach(({ page }) => page.goto('/'));

test.describe('Run mode', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByRole('radio', { name: 'Run' }).click();
    await page.getByLabel('Distance').fill('10');
    await page.getByLabel('Goal time').fill('50:00');
  });

  test('acceptance 2: 10 km in 50:00 gives 5:00/km, 170 spm, 170 BPM and 55 minutes of music', async ({
    page,
  }) => {
    await expect(page.getByLabel('5:00 pace /km')).toBeVisible();
    await expect(page.getByLabel('170 steps /min')).toBeVisible();
    await expect(page.getByLabel('170 BPM')).toBeVisible();

    await clickButton(page, 'Generate');

    const totalS = (await getTracks(page)).reduce(
      (sumS, { durationS }) => sumS + durationS,
      0,
    );
    expect(totalS).toBeGreaterThanOrEqual(55 * 60);
  });

  test('acceptance 3: a height of 180 cm gives 166 spm', async ({ page }) => {
    await clickButton(page, /Your stride/);
    await clickButton(page, /^Height/);
    await page.getByLabel('Centimetres').fill('180');
    await clickButton(page, 'Save');

    await expect(page.getByLabel('166 steps /min')).toBeVisible();
  });
});

test('acceptance 8: a sixth seed is blocked with "Maximum 5"', async ({
  page,
}) => {
  await clickButton(page, 'Tune');
  for (const { title } of DEV_SONGS.slice(0, 5)) {
    await clickButton(page, 'Add seed song');
    await page.getByRole('searchbox').fill(title);
    await clickButton(page, new RegExp(`^${title},`));
  }

  await clickButton(page, 'Add seed song');

  await expect(page.getByText('Maximum 5')).toBeVisible();
});

test('a slider follows the arrow keys', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Length' });

  await slider.press('ArrowRight');

  await expect(slider).toHaveAttribute('aria-valuetext', '35\u00A0min');
});

test('a slider follows a finger', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Length' });

  await dragWithTouch(page, slider, { x: 185, y: 0 });

  await expect(slider).toHaveAttribute('aria-valuetext', '3\u00A0h');
});
