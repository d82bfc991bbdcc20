import { clickButton, expect, openTab, test } from './fixtures';
import { getTrackRows, getTrackTitles } from './playlistSteps';

for (const { role, name, path } of [
  { role: 'radio', name: 'Run', path: '/' },
  { role: 'checkbox', name: 'Pop', path: '/tuning' },
  { role: 'switch', name: 'Hide explicit songs', path: '/tuning' },
] as const) {
  test(`Space checks a ${role}`, async ({ page }) => {
    await page.goto(path);
    const control = page.getByRole(role, { name, exact: true });

    await control.press('Space');

    await expect(control).toBeChecked();
  });
}

test('an arrow key moves the focus to the next tab', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('tab', { name: 'Build' }).press('ArrowRight');

  await expect(page.getByRole('tab', { name: 'Shelf' })).toBeFocused();
});

test('the focus order omits the controls of an inactive tab', async ({
  page,
}) => {
  await page.goto('/shelf');
  await page.getByText('No playlists yet').waitFor();
  await openTab(page, 'Build');
  const generateButton = page.getByRole('button', { name: 'Generate' });
  await generateButton.waitFor();

  await page.keyboard.press('Shift+Tab');

  await expect(generateButton).toBeFocused();
});

test('Move down keeps the focus, so that it can be repeated', async ({
  page,
}) => {
  await page.goto('/');
  await clickButton(page, 'Generate');
  const [title] = await getTrackTitles(page);
  await getTrackRows(page).first().press('Enter');
  await clickButton(page, 'More song actions');
  await page.getByRole('button', { name: 'Move down' }).press('Enter');
  await expect(getTrackRows(page).nth(1)).toContainText(title);

  await page.keyboard.press('Enter');

  await expect(getTrackRows(page).nth(2)).toContainText(title);
});

test.describe('a sheet', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/profile');
    await clickButton(page, /Units/);
    await page.getByRole('dialog').waitFor();
  });

  test('opens with the focus on Close', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  });

  test('returns the focus to its button after Escape', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(page.getByRole('button', { name: /Units/ })).toBeFocused();
  });
});
