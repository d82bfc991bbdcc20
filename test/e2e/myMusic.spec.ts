import { clickButton, expect, pickFiles, test } from './fixtures';
import { getSeekBar } from './listenSteps';
import { ALBUM_TITLES, createAlbumFiles } from './musicSteps';
import { getTrackRows, getTrackTitles } from './playlistSteps';
import { startBackend } from './startBackend';

const ANALYSIS_TIMEOUT_MS = 60_000;

test('an album plays locked to its target after a restart, with the server stopped', async ({
  page,
}) => {
  const backend = await startBackend();
  await page.goto(`${backend.url}/my-music`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await backend.stop();

  await pickFiles(page, 'Choose files', await createAlbumFiles());
  await expect(getTrackRows(page)).toHaveCount(ALBUM_TITLES.length, {
    timeout: ANALYSIS_TIMEOUT_MS,
  });
  await clickButton(page, 'Build from my music');
  const suggestion = await page.getByText(/^Set to \d+ BPM/).innerText();
  const [targetBpm] = suggestion.match(/\d+/)!;
  await clickButton(page, 'Generate');
  await page.waitForURL(/playlist/);

  await page.reload();
  expect((await getTrackTitles(page)).sort()).toEqual([...ALBUM_TITLES].sort());
  await clickButton(page, 'Listen');
  await page.getByRole('checkbox', { name: 'Click' }).click();

  await expect(getSeekBar(page)).not.toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByLabel(`Playing at ${targetBpm} BPM`)).toBeVisible();
});
