import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { refreshArtists } from '../../server/catalog/artists/refreshArtists';
import { importFiles } from '../../server/catalog/import/importFiles';
import { refreshArtistGraph } from '../../server/neighbours/refreshArtistGraph';
import { getSongRow, openTool } from '../e2e/bpmSteps';
import { clickButton, pickFiles, signIn } from '../e2e/fixtures';
import { getTrackRows } from '../e2e/playlistSteps';
import { getPlaylistRows } from '../e2e/shelfSteps';
import { startBackend } from '../e2e/startBackend';
import { createSongTable } from './createSongTable';
import { test as sceneTest } from './fixtures';

const test = sceneTest.extend({
  backend: [
    async ({ browserName: _browserName }, provide, { parallelIndex }) => {
      const tablePath = `build/e2e/songs-${parallelIndex}.csv`;
      await writeFile(tablePath, Papa.unparse(createSongTable()));
      const backend = await startBackend(async database => {
        await importFiles(database, [tablePath]);
        await refreshArtists(database);
        await refreshArtistGraph(database);
      });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
});

async function generatePlaylist(page: Page) {
  await clickButton(page, 'Generate');
  await getTrackRows(page).first().waitFor();
}

function getSheetResults(page: Page, name: RegExp) {
  return page.getByRole('dialog').getByRole('button', { name });
}

test('imported songs in a playlist', async ({ page, captureScreen }) => {
  await page.goto('/');
  await generatePlaylist(page);
  await captureScreen('imported-playlist');

  await getTrackRows(page).first().click();
  await captureScreen('imported-expanded');

  await clickButton(page, /^Export/);
  await page.getByRole('radio', { name: 'Spotify' }).waitFor();
  await captureScreen('imported-export');

  await clickButton(page, 'Close');
  await clickButton(page, 'Add a song');
  await page.getByRole('searchbox').fill('Северный');
  await getSheetResults(page, /Северный/)
    .first()
    .waitFor();
  await captureScreen('imported-add-song');
});

test('imported songs in a ride', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Ride' }).click();
  await pickFiles(
    page,
    'Import ride',
    'dev/activities/samples/sunday-hills.gpx',
  );
  await generatePlaylist(page);
  await captureScreen('imported-ride');
});

test('imported songs in a search', async ({ page, captureScreen }) => {
  await openTool(page, 'Search');
  await page.getByRole('searchbox').fill('종이 우산');
  await getSongRow(page, '종이 우산').first().click();
  await captureScreen('imported-search');
});

test('imported artists in the picker', async ({ page, captureScreen }) => {
  await page.goto('/taste');
  await clickButton(page, 'Pick artists');
  await page
    .getByRole('checkbox', { name: /Orchestra/ })
    .first()
    .click();
  await captureScreen('imported-artist-picker');
});

test('imported songs in Tuning, and a shortage', async ({
  page,
  captureScreen,
}) => {
  await page.goto('/');
  await page.getByRole('slider', { name: 'Length' }).press('End');
  await clickButton(page, 'Tune');
  await clickButton(page, 'Add artist');
  await page.getByRole('searchbox').fill('Royal Festival');
  await getSheetResults(page, /Orchestra/)
    .first()
    .click();
  await clickButton(page, 'Add seed song');
  await page.getByRole('searchbox').fill('Lighthouse Keeper');
  await getSheetResults(page, /Soundtrack.* BPM/)
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Rock' }).click();
  await captureScreen('imported-tuning');

  await page.getByRole('switch', { name: 'Hide explicit songs' }).click();
  await clickButton(page, 'Apply');
  await generatePlaylist(page);
  await captureScreen('imported-shortage');
});

test('imported songs on the Shelf and the link page', async ({
  page,
  backend,
  captureScreen,
}) => {
  await signIn(page, backend);
  await generatePlaylist(page);
  await clickButton(page, /^Save/);
  await page.goto('/shelf');
  await getPlaylistRows(page).first().waitFor();
  await captureScreen('imported-shelf');

  await clickButton(page, /^More actions for/);
  await clickButton(page, 'Share');
  const linkText = await page.getByText(/\/s\//).innerText();
  await page.goto(linkText.slice(linkText.indexOf('/s/')));
  await page.getByText('Open on my Shelf').waitFor();
  await captureScreen('imported-shared');
});
