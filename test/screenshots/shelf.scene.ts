import { clickButton, openTab, signIn } from '../e2e/fixtures';
import {
  connectDevice,
  getPlaylistRows,
  renameFirstPlaylist,
} from '../e2e/shelfSteps';
import { createSegments } from '../factories/generation';
import { storeConflict, storePlaylist } from '../sync/serverPlaylists';
import { test } from './fixtures';

const LONG_TITLE =
  'The very long Sunday run along the river, over both bridges and back through the park before everyone else has woken up';
const BELL = {
  targetBpm: null,
  shape: { curve: 'bell', startBpm: 120, endBpm: 160 },
} as const;

test('empty shelf', async ({ page, backend, captureScreen }) => {
  await page.goto('/shelf');
  await page.getByText('No playlists yet').waitFor();
  await captureScreen('shelf-empty');

  let abortSync = async () => {};
  await page.route('**/sync/versions', route => {
    abortSync = () => route.abort();
  });
  await signIn(page, backend);
  await openTab(page, 'Shelf');
  await captureScreen('shelf-loading');

  await page.route('**/sync/versions', route => route.abort());
  await abortSync();
  await page.getByText("Couldn't load your playlists").waitFor();
  await captureScreen('shelf-error');
});

test('shelf', async ({ page, context, backend, captureScreen }) => {
  const { api, email } = await connectDevice(backend);
  await storePlaylist(api, 'Tuesday tempo', BELL);
  await storePlaylist(api, '10K in 50', {
    mode: 'run',
    targetBpm: 170,
    goalTimeS: 3000,
  });
  await storePlaylist(api, 'Range session', {
    mode: 'golf',
    targetBpm: 112,
    swingDurationS: 1.07,
  });
  await storePlaylist(api, 'Sunday hills', {
    mode: 'ride',
    segments: createSegments([
      { durationS: 1200, bpm: 75, type: 'climb' },
      { durationS: 900, bpm: 100, type: 'descent' },
    ]),
  });
  await storePlaylist(api, 'Leg day', {
    ...BELL,
    shape: { curve: 'rise', startBpm: 120, endBpm: 140 },
  });
  await signIn(page, backend, email);
  await openTab(page, 'Shelf');
  await getPlaylistRows(page).first().waitFor();
  await captureScreen('shelf');

  await page.getByRole('searchbox').fill('the');
  await captureScreen('shelf-search');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen('shelf-no-match');
  await clickButton(page, 'Show all playlists');

  await clickButton(page, 'More actions for Leg day');
  await captureScreen('shelf-menu');
  await clickButton(page, 'Close');

  await context.setOffline(true);
  await renameFirstPlaylist(page, LONG_TITLE);
  await captureScreen('shelf-offline');

  await page.route('**/playlists', route =>
    route.fulfill({
      status: 413,
      json: {
        code: 'payload_too_large',
        message: 'This playlist is over 2 MB. Remove some songs to sync it.',
      },
    }),
  );
  await context.setOffline(false);
  await clickButton(page, /Can't sync/);
  await captureScreen('playlist-refused');
});

test('sync conflict', async ({ page, backend, captureScreen }) => {
  const { api, email } = await connectDevice(backend);
  const playlist = await storePlaylist(api, 'Tuesday tempo', BELL);
  const [firstTrack, ...tracks] = playlist.tracks;
  await storeConflict(
    api,
    playlist,
    {
      title: 'Track night',
      tracks,
      totalS: playlist.totalS - firstTrack.durationS,
    },
    {},
  );
  await signIn(page, backend, email);
  await openTab(page, 'Shelf');
  await getPlaylistRows(page).first().waitFor();
  await captureScreen('shelf-conflict');

  await clickButton(page, 'Compare');
  await captureScreen('sync-conflict');
});
