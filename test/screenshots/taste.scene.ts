import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { clickButton, pickFiles } from '../e2e/fixtures';
import { importSongs } from '../e2e/tasteSteps';
import { test } from './fixtures';

test('artist picker', async ({ page, captureScreen }) => {
  await page.goto('/taste');
  await captureScreen('taste-empty');

  await page.goto('/');
  await clickButton(page, /Make it sound like you/);
  await page.getByRole('checkbox', { name: 'Kite Season' }).click();
  await captureScreen('artist-picker');
});

test('library import', async ({ page, captureScreen }) => {
  await importSongs(page, DEV_SONGS);
  await captureScreen('library-result');

  await page.reload();
  await pickFiles(
    page,
    'Choose a file',
    'dev/activities/samples/one-climb.tcx',
  );
  await page.getByRole('alert').waitFor();
  await captureScreen('library-refused');

  await clickButton(page, /Spotify/);
  await captureScreen('library-steps');
  await clickButton(page, 'Close');
  await clickButton(page, /Paste a list/);
  await captureScreen('library-paste');
});

test('taste lists', async ({ page, captureScreen }) => {
  await importSongs(page, DEV_SONGS);
  await page.goto('/taste');
  for (const name of ['Artists', 'Songs', 'Blocked']) {
    await page.getByRole('radio', { name }).click();
    await captureScreen(`taste-${name.toLowerCase()}`);
  }
});
