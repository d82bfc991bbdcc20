import { clickButton, openTab, signIn } from '../e2e/fixtures';
import { connectDevice } from '../e2e/shelfSteps';
import { createPutRequest } from '../factories/mutations';
import { createTrack } from '../factories/playlist';
import { storePlaylist } from '../sync/serverPlaylists';
import { test } from './fixtures';

test('share sheet', async ({ page, context, backend, captureScreen }) => {
  // A phone has a system share sheet, and desktop Chromium does not.
  await page.addInitScript(() =>
    Object.assign(navigator, { share: async () => {} }),
  );
  const { api, email } = await connectDevice(backend);
  await storePlaylist(api, 'Tuesday tempo');
  await signIn(page, backend, email);
  await openTab(page, 'Shelf');
  await clickButton(page, 'More actions for Tuesday tempo');

  await context.setOffline(true);
  await clickButton(page, 'Share');
  await page.getByText('Needs connection').waitFor();
  await captureScreen('share-offline');

  await context.setOffline(false);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Try again' })
    .click();
  await page.getByText('Copy link').waitFor();
  await captureScreen('share');

  await clickButton(page, 'Stop sharing');
  await captureScreen('share-revoke');
});

test('shared playlist', async ({ page, backend, captureScreen }) => {
  const { api } = await connectDevice(backend);
  const playlist = await storePlaylist(api, 'Tuesday tempo', {
    targetBpm: null,
    shape: { curve: 'bell', startBpm: 120, endBpm: 160 },
  });
  const tracks = playlist.tracks.map(track =>
    track.position === 3
      ? createTrack({ bpm: track.matchedBpm, position: 3, isPrivate: true })
      : track,
  );
  await api.sync.putPlaylist(createPutRequest(playlist, { tracks }));
  const { url } = await api.share.createLink(playlist.id);

  await page.goto(url);
  await page.getByText('Private track').waitFor();
  await captureScreen('shared');
  await clickButton(page, 'Play previews');
  await captureScreen('shared-playing');

  await signIn(page, backend);
  await page.goto(url);
  await clickButton(page, 'Save to my Shelf');
  await page.getByText('Open on my Shelf').waitFor();
  await captureScreen('shared-saved');

  await page.goto('/s/unknown');
  await page.getByText('Not available').waitFor();
  await captureScreen('shared-unavailable');

  await page.route('**/share/*', () => {});
  await page.goto(url);
  await captureScreen('shared-loading');
  await page.getByText('Needs connection').waitFor();
  await captureScreen('shared-offline');
});
