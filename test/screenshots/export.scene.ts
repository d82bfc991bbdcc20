import { FakeError } from '../../dev/export/FakeService';
import { SPOTIFY_ERRORS } from '../../dev/export/fakeSpotify';
import { YOUTUBE_ERRORS } from '../../dev/export/fakeYoutube';
import { saveSongs } from '../../server/catalog/saveSongs';
import {
  allowAccess,
  clickToOpenWindow,
  connectAndExport,
  createExportPlaylist,
  openDraft,
  openExportSheet,
} from '../e2e/exportSteps';
import { clickButton } from '../e2e/fixtures';
import { createPlaylist, createTrack } from '../factories/playlist';
import { createSong } from '../factories/song';
import { test } from './fixtures';

test.beforeEach(async ({ backend }) => {
  Object.values(backend.streaming.services).forEach(service =>
    service.resetState(),
  );
  await backend.database.deleteFrom('exportPauses').execute();
});

test('export result', async ({ page, captureScreen }) => {
  const { totalS } = createExportPlaylist(0);
  await openExportSheet(page, createExportPlaylist(0, { durationS: totalS }));
  const popup = await clickToOpenWindow(page, 'Connect Spotify and export');
  await captureScreen('export-connecting');

  await allowAccess(popup);
  await page.getByText('Ready in Spotify').waitFor();
  await captureScreen('export-result');

  await clickButton(page, 'Export again');
  await captureScreen('export');

  await page.goto('/export-settings');
  await page.getByText('Connected', { exact: true }).waitFor();
  await captureScreen('export-settings');
});

test('export of a ride', async ({ page, captureScreen }) => {
  const segments = [
    { startS: 0, endS: 300, type: 'climb', gradePct: 5, bpm: 75 },
    { startS: 300, endS: 600, type: 'descent', gradePct: -5, bpm: 100 },
  ] as const;
  const tracks = createExportPlaylist()
    .tracks.slice(0, 6)
    .map((track, index) => ({
      ...track,
      segmentRef: Math.floor(index / 3),
      playDurationS: 100,
    }));
  await openExportSheet(
    page,
    createPlaylist({ mode: 'ride', segments: [...segments], tracks }),
  );
  await page.getByText(/songs left out/).waitFor();
  await captureScreen('export-ride');

  await connectAndExport(page, 'spotify');
  await page.getByText('Ready in Spotify').waitFor();
  await captureScreen('export-ride-result');

  await clickButton(page, 'Close');
  await clickButton(page, 'More actions');
  await clickButton(page, /^Export to…/);
  await page.getByText('You exported this').waitFor();
  await captureScreen('export-earlier-job');
});

test('export progress', async ({ page, backend, captureScreen }) => {
  backend.streaming.services.youtubeMusic.rejectRequest(
    'add',
    5,
    new FakeError(429, '', { 'retry-after': '180' }),
  );
  await openExportSheet(page);
  await connectAndExport(page, 'youtubeMusic');
  await page.getByText('is busy').waitFor();
  await captureScreen('export-waiting');

  await clickButton(page, 'Cancel export');
  await page.getByText('Export cancelled').waitFor();
  await captureScreen('export-cancelled');
});

test('export failures', async ({ page, backend, captureScreen }) => {
  const { spotify, youtubeMusic } = backend.streaming.services;
  spotify.rejectRequest('create', 1, SPOTIFY_ERRORS.forbidden);
  youtubeMusic.rejectRequest('add', 5, YOUTUBE_ERRORS.quotaExceeded);
  await openExportSheet(page);
  await connectAndExport(page, 'spotify');
  await page.getByText('Spotify refused').waitFor();
  await captureScreen('export-refused');

  await clickButton(page, 'Other ways to export');
  await connectAndExport(page, 'youtubeMusic');
  await page.getByText('No more exports today').waitFor();
  await captureScreen('export-quota');

  youtubeMusic.resetState();
  await clickButton(page, 'Try again');
  await page.getByText('Connection expired').waitFor();
  await captureScreen('export-expired');
});

test('export offline', async ({ page, captureScreen }) => {
  const tracks = [
    createTrack({ title: 'A very long title '.repeat(7) }),
    createTrack({ isPrivate: true }),
    ...createExportPlaylist().tracks,
  ];
  await page.route('**/export/connections', () => {});
  await openExportSheet(page, createPlaylist({ tracks }));
  await captureScreen('export-loading');

  await page.context().setOffline(true);
  await page.getByText('Needs connection').waitFor();
  await captureScreen('export-offline');

  await clickButton(page, /Find each song/);
  await captureScreen('export-links');
});

test('Apple Music previews', async ({ page, backend, captureScreen }) => {
  const songs = ['First Light', 'Paper Satellites', 'Overpass'].map(title =>
    createSong({ title, artist: 'Salt Meridian', isPlaylistEligible: false }),
  );
  // Any other source would remove the dev songs, which the worker's later scenes need.
  await saveSongs(
    backend.database,
    songs.map(song => ({ ...song, source: 'seed' })),
  );
  const [{ previewUrl }] = backend.streaming.catalog.findByIds(['song1']);
  backend.streaming.catalog.addSongs(
    songs.slice(1).map(({ title, artist }, index) => ({
      id: `preview${index}`,
      title,
      artists: [artist],
      durationS: 200,
      previewUrl,
    })),
  );
  await openDraft(
    page,
    createPlaylist({ tracks: songs.map(song => createTrack({}, song)) }),
  );
  await page.getByLabel('Listen to Overpass on Apple Music').waitFor();
  await captureScreen('export-apple-previews');

  await page.goto('/export/music-kit');
  await captureScreen('export-music-kit');
});
