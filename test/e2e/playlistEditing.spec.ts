import { clickButton, expect, test } from './fixtures';
import { getTrackRows, getTrackTitles } from './playlistSteps';

test('one Undo reverses a removal from a Rise and its refill', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Rise' }).click();
  await clickButton(page, 'Generate');
  const titles = await getTrackTitles(page);
  await getTrackRows(page).nth(1).click();
  await clickButton(page, 'More song actions');
  await clickButton(page, `Remove ${titles[1]}`);
  await page.getByText(/to keep the curve/).waitFor();

  await clickButton(page, 'Undo');

  await expect.poll(() => getTrackTitles(page)).toEqual(titles);
});
