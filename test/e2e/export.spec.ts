import { readFile } from 'node:fs/promises';
import { STREAMING_SERVICE_NAMES } from '../../model/streamingService';
import {
  clickToOpenWindow,
  connectAndExport,
  createExportPlaylist,
  openDraft,
  openExportSheet,
} from './exportSteps';
import { clickButton, completeSignIn, expect, test } from './fixtures';

for (const service of ['appleMusic', 'youtubeMusic'] as const) {
  test(`an unsaved playlist opens in ${service} after an export`, async ({
    page,
  }) => {
    const playlist = createExportPlaylist();
    await openExportSheet(page, playlist);

    await connectAndExport(page, service);
    const servicePage = await clickToOpenWindow(
      page,
      `Open in ${STREAMING_SERVICE_NAMES[service]}`,
    );

    await expect(servicePage.getByRole('listitem')).toContainText(
      playlist.tracks.map(({ title }) => title),
    );
  });
}

test('a visitor without an account exports a shared playlist to Spotify', async ({
  page,
  browser,
  backend,
}) => {
  await openDraft(page, createExportPlaylist());
  await clickButton(page, 'Share');
  const shareResponse = page.waitForResponse(/\/playlists\/.+\/share$/);
  await completeSignIn(page, backend);
  const visitorPage = await browser.newPage();
  await visitorPage.goto((await (await shareResponse).json()).url);

  await clickButton(visitorPage, 'Export');
  await connectAndExport(visitorPage, 'spotify');

  await expect(visitorPage.getByLabel(/^9 of 9 added/)).toBeVisible();
  await visitorPage.close();
});

test('a CSV file downloads while offline', async ({ page }) => {
  const playlist = createExportPlaylist();
  await openExportSheet(page, playlist);
  await page.context().setOffline(true);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, /CSV file/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    playlist.tracks[8].title,
  );
});
