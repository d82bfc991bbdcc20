import { toDeviceSongId } from '../../domain/song/songOrigin';
import { clickButton, openTab, signIn } from '../e2e/fixtures';
import { openDraft } from '../e2e/listenSteps';
import { connectDevice, getPlaylistRows } from '../e2e/shelfSteps';
import { createPlaylist, createTrack } from '../factories/playlist';
import { storePlaylist } from '../sync/serverPlaylists';
import { test } from './fixtures';

test('download', async ({ page, backend, captureScreen }) => {
  const { api, email } = await connectDevice(backend);
  const { tracks } = await storePlaylist(api, 'Trail', { durationS: 600 });
  const lastUrl = `**${tracks.at(-1)!.audioUrl}`;
  await signIn(page, backend, email);
  await openTab(page, 'Shelf');
  await getPlaylistRows(page).click();
  await page.getByText('Listen without signal').waitFor();
  await captureScreen('download-available');

  let failDownload = async () => {};
  await page.route(lastUrl, route => {
    failDownload = () => route.fulfill({ status: 404 });
  });
  const lastRequest = page.waitForRequest(lastUrl);
  await clickButton(page, 'Download');
  await lastRequest;
  await captureScreen('download-progress');

  await failDownload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('download-failed');

  await page.unroute(lastUrl);
  await clickButton(page, 'Try again');
  await page.getByText('Ready without signal').last().waitFor();
  await captureScreen('download-ready');

  await clickButton(page, 'Back');
  await captureScreen('download-shelf');
});

test('songs on another device', async ({ page, captureScreen }) => {
  const tracks = ['First Light', 'Overpass'].map((title, position) =>
    createTrack({
      songId: toDeviceSongId(createTrack().songId),
      title,
      position,
      durationS: 300,
      isPrivate: true,
    }),
  );
  await openDraft(page, createPlaylist({ tracks, durationS: 600 }));
  await page.getByText("2 songs aren't on this device.").waitFor();
  await captureScreen('playlist-other-device');
});
