import type { Page } from '@playwright/test';
import { listServerTitles, storePlaylist } from '../sync/serverPlaylists';
import { clickButton, completeSignIn, expect, openTab, test } from './fixtures';
import { getTrackRows, getTracks } from './playlistSteps';
import {
  connectDevice,
  getPlaylistRows,
  openShelfWithPlaylist,
  renameFirstPlaylist,
} from './shelfSteps';
import type { Backend } from './startBackend';

/** Generates and saves, signs in when prompted, and ends on the Shelf. Returns the tempos that were shown. */
async function generateAndSave(page: Page, backend: Backend) {
  await clickButton(page, 'Generate');
  await clickButton(page, 'Save');
  const { api } = await connectDevice(
    backend,
    await completeSignIn(page, backend),
  );
  await page.getByText('Synced', { exact: true }).waitFor();
  const { playlists } = await api.sync.getChanges(null);
  await expect(getTrackRows(page)).toHaveCount(playlists[0].tracks.length);
  const tracks = await getTracks(page);
  await clickButton(page, 'Back');
  await openTab(page, 'Shelf');
  return tracks.map(({ bpm }) => bpm);
}

test('acceptance 1: a saved 160 BPM playlist is on the Shelf', async ({
  page,
  backend,
}) => {
  await page.goto('/shelf');
  await page.getByText('No playlists yet').waitFor();
  await clickButton(page, 'Build');

  const tempos = await generateAndSave(page, backend);

  await expect(getPlaylistRows(page)).toHaveText([/160 BPM/]);
  expect(Math.min(...tempos)).toBeGreaterThanOrEqual(158);
  expect(Math.max(...tempos)).toBeLessThanOrEqual(162);
});

test('acceptance 7: a bell peaks in the middle and gets the two-colour tag', async ({
  page,
  backend,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Bell' }).click();

  const tempos = await generateAndSave(page, backend);

  expect(tempos[Math.floor(tempos.length / 2)]).toBeGreaterThan(150);
  expect(Math.max(tempos[0], tempos.at(-1)!)).toBeLessThan(140);
  await expect(
    getPlaylistRows(page)
      .getByText('Bell 120–160')
      .locator('xpath=preceding-sibling::*'),
  ).toHaveCSS('background-image', /linear-gradient/);
});

test('acceptance 10: an offline rename reaches the server on reconnect', async ({
  page,
  context,
  backend,
}) => {
  const api = await openShelfWithPlaylist(page, backend);
  await context.setOffline(true);

  await renameFirstPlaylist(page, 'Track night');
  await expect(getPlaylistRows(page)).toHaveText(
    /Track night.*Waiting to sync/,
  );
  expect(await listServerTitles(api)).toEqual(['Tuesday tempo']);
  await context.setOffline(false);

  await expect.poll(() => listServerTitles(api)).toEqual(['Track night']);
});

test('acceptance 11: a share link plays previews without an account', async ({
  page,
  backend,
}) => {
  const { api } = await connectDevice(backend);
  const { id, tracks } = await storePlaylist(api, 'Tuesday tempo');

  await page.goto((await api.share.createLink(id)).url);
  await clickButton(page, `Preview ${tracks[0].title}`);

  await expect(
    page.getByRole('button', { name: `Pause ${tracks[0].title}` }),
  ).toHaveAttribute('aria-busy', 'false');
  await expect(page).toHaveTitle('Tuesday tempo · Instep');
  await expect(
    page.getByRole('button', { name: /sign in|remove|more actions/i }),
  ).toHaveCount(0);
});

test("a second tab shows the first tab's offline edit", async ({
  page,
  context,
  backend,
}) => {
  await openShelfWithPlaylist(page, backend);
  const secondPage = await context.newPage();
  await secondPage.goto('/shelf');
  await getPlaylistRows(secondPage).waitFor();
  await page.bringToFront();
  await context.setOffline(true);

  await renameFirstPlaylist(page, 'Track night');

  await expect(getPlaylistRows(secondPage)).toHaveText(/Track night/);
});
