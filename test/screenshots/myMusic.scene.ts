import type { Route } from '@playwright/test';
import { getSongRow, SILENT_FILE, TEXT_FILE } from '../e2e/bpmSteps';
import { clickButton, expect, pickFiles } from '../e2e/fixtures';
import { createAlbumFiles } from '../e2e/musicSteps';
import { test } from './fixtures';

// `page.route` does not see a request that a service worker handles.
test.use({ serviceWorkers: 'block' });

test('my music', async ({ page, captureScreen }) => {
  await page.goto('/my-music');
  await captureScreen('my-music-empty');

  // The analysis waits for its worker, so the pause comes after one song.
  const workerRoute = new Promise<Route>(resolve =>
    page.route(/analysisWorker/, resolve),
  );
  await pickFiles(page, 'Choose files', [
    ...(await createAlbumFiles()),
    SILENT_FILE,
    TEXT_FILE,
  ]);
  const route = await workerRoute;
  await clickButton(page, 'Pause');
  await route.continue();
  await getSongRow(page, 'First Light').waitFor();
  await captureScreen('my-music-paused');

  await clickButton(page, 'Resume');
  await page.getByText('Finding tempos').waitFor({ state: 'hidden' });
  await getSongRow(page, 'First Light').click();
  await captureScreen('my-music');

  await clickButton(page, 'See why');
  await captureScreen('my-music-problems');

  await clickButton(page, 'Build from my music');
  await clickButton(page, 'Music from this device');
  await captureScreen('build-music-source');
  await expect(page.getByRole('radio', { name: /^This device/ })).toBeChecked();
});
