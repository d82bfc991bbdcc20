import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { clickButton } from '../e2e/fixtures';
import { getTrackRows } from '../e2e/playlistSteps';
import { test } from './fixtures';

const LONG_TITLE =
  'The long Sunday run along the river, over the old bridge, twice around the park and home again before the rain starts up';

test('tuning and playlist', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Bell' }).click();
  await clickButton(page, 'Tune');
  await captureScreen('tuning-empty');

  await clickButton(page, 'Add artist');
  await page.getByRole('searchbox').fill(DEV_SONGS[0].artist);
  await clickButton(page, DEV_SONGS[0].artist);
  await clickButton(page, 'Add seed song');
  await page.getByRole('searchbox').fill(DEV_SONGS[1].artist);
  await captureScreen('tuning-search');

  await getTrackRows(page).first().click();
  await captureScreen('tuning');

  await clickButton(page, 'Apply');
  await clickButton(page, 'Generate');
  await getTrackRows(page).first().waitFor();
  await captureScreen('playlist');

  await getTrackRows(page).first().click();
  await clickButton(page, /^Remove/);
  await getTrackRows(page).first().click();
  await captureScreen('playlist-expanded');

  await clickButton(page, 'More actions');
  await captureScreen('playlist-menu');
});

test('too few songs and a long title', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('slider', { name: 'Length' }).press('End');
  await clickButton(page, 'Tune');
  await page.getByRole('checkbox', { name: 'Rock' }).click();
  await clickButton(page, 'Apply');
  await clickButton(page, 'Generate');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_TITLE);
  await clickButton(page, 'Save name');
  await captureScreen('playlist-short');
});
