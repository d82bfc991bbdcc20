import { getSongRow, SILENT_FILE, TEXT_FILE } from '../e2e/bpmSteps';
import { clickButton, pickFiles } from '../e2e/fixtures';
import { createAlbumFiles } from '../e2e/musicSteps';
import { test } from './fixtures';

test('my music', async ({ page, captureScreen }) => {
  await page.goto('/my-music');
  await captureScreen('my-music-empty');

  // The analysis waits for its worker, so the pause comes after one song.
  const workerRequest = page.waitForRequest(/analysisWorker/);
  await page.route(/analysisWorker/, () => {});
  await pickFiles(page, 'Choose files', [
    ...(await createAlbumFiles()),
    SILENT_FILE,
    TEXT_FILE,
  ]);
  await workerRequest;
  await clickButton(page, 'Pause');
  await page.unrouteAll();
  await getSongRow(page, 'First Light').waitFor();
  await captureScreen('my-music-paused');

  await clickButton(page, 'Resume');
  await page.getByText('Finding tempos').waitFor({ state: 'hidden' });
  await getSongRow(page, 'First Light').click();
  await captureScreen('my-music');

  await clickButton(page, 'See why');
  await captureScreen('my-music-problems');

  await clickButton(page, 'Build from my music');
  await clickButton(page, /Music from/);
  await captureScreen('build-music-source');
});
