import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { clickButton } from '../e2e/fixtures';
import { openDraft } from '../e2e/listenSteps';
import { getTrackRows } from '../e2e/playlistSteps';
import { createPlaylist, createTrack } from '../factories/playlist';
import { test } from './fixtures';

const LONG_TITLE =
  'The long Sunday run along the river, over the old bridge, twice around the park and home again before the rain starts up';

test('tuning and playlist', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Bell' }).click();
  await clickButton(page, 'Tune');
  await captureScreen('tuning-empty');

  await clickButton(page, 'Add artist');
  await page.getByRole('searchbox').fill(DEV_SONGS[0].artist);
  await clickButton(page, DEV_SONGS[0].artist);
  await clickButton(page, 'Add seed song');
  await page.getByRole('searchbox').fill(DEV_SONGS[1].artist);
  await captureScreen('tuning-search');

  await getTrackRows(page).first().click();
  await captureScreen('tuning');

  await clickButton(page, 'Apply');
  await clickButton(page, 'Generate');
  await getTrackRows(page).first().waitFor();
  await captureScreen('playlist');

  await getTrackRows(page).first().click();
  await clickButton(page, 'More song actions');
  await clickButton(page, /^Remove/);
  await getTrackRows(page).first().click();
  await captureScreen('playlist-expanded');

  await clickButton(page, 'More actions');
  await captureScreen('playlist-menu');
});

test('like, never and add a song', async ({ page, captureScreen }) => {
  const nearMiss = DEV_SONGS.find(({ bpm }) => bpm > 162 && bpm < 170)!;
  const songs = DEV_SONGS.filter(({ bpm }) => Math.abs(bpm - 160) <= 2);
  const reason = { type: 'similarArtist', name: 'Kite Season' } as const;
  await openDraft(
    page,
    createPlaylist({
      tracks: songs.slice(0, 3).map(song => createTrack({ reason }, song)),
      missingArtists: [
        {
          id: 'missing artist',
          name: nearMiss.artist,
          nearMissSongIds: [nearMiss.id],
        },
      ],
    }),
  );
  await getTrackRows(page).first().click();
  await clickButton(page, 'Like');
  await clickButton(page, 'More song actions');
  await captureScreen('playlist-liked');

  await clickButton(page, 'Never');
  await captureScreen('playlist-never');

  await clickButton(page, 'Close');
  await clickButton(page, 'Add a song');
  await page.getByRole('searchbox').fill(songs[0].artist);
  await page.getByText('Already in the playlist').first().waitFor();
  await captureScreen('playlist-add-song');
});

test('too few songs and a long title', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('slider', { name: 'Length' }).press('End');
  await clickButton(page, 'Tune');
  await page.getByRole('checkbox', { name: 'Rock' }).click();
  await clickButton(page, 'Apply');
  await clickButton(page, 'Generate');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_TITLE);
  await clickButton(page, 'Save name');
  await captureScreen('playlist-short');
});

test('songs from a table', async ({ page, captureScreen }) => {
  const tracks = [
    ['The Long Way Round (Extended Club Mix) - 2019 Remaster', 'Kite Season'],
    ['Overpass', 'The Low Gears, Mona Vale, Odessa Drive & Palm Static'],
    ['Tidewater', 'June Arcade'],
  ].map(([title, artist]) =>
    createTrack({
      title,
      artist,
      verified: false,
      previewUrl: null,
      audioUrl: null,
    }),
  );
  await openDraft(page, createPlaylist({ tracks }));
  await getTrackRows(page).nth(1).click();
  await captureScreen('playlist-no-previews');
});

test('a long playlist, scrolled', async ({ page, captureScreen }) => {
  const tracks = DEV_SONGS.map(song => createTrack({ verified: false }, song));
  await openDraft(page, createPlaylist({ tracks }));
  await getTrackRows(page).first().waitFor();
  await page.getByText(/^Estimated tempo/).scrollIntoViewIfNeeded();
  await captureScreen('playlist-scrolled');
});
