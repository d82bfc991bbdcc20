import type { Page } from '@playwright/test';
import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { clickButton } from '../e2e/fixtures';
import { getSeekBar, openDraft } from '../e2e/listenSteps';
import { createSegments } from '../factories/generation';
import {
  generateDevPlaylist,
  INTERVAL_SEGMENTS,
  TOUR_SWING,
} from '../factories/playback';
import { test } from './fixtures';

const LONG_TITLE =
  'The long Sunday run along the river, over the old bridge, twice around the park and home again before the rain starts up';

function generateBell() {
  return generateDevPlaylist(
    { targetBpm: null, shape: { curve: 'bell', startBpm: 120, endBpm: 160 } },
    { title: 'Tuesday tempo' },
  );
}

function generateIntervals() {
  return generateDevPlaylist(
    { mode: 'run', segments: INTERVAL_SEGMENTS },
    { title: '6 × 3:30' },
  );
}

function changeTracks(playlist: Playlist, changes: Partial<Track>) {
  const tracks = playlist.tracks.map(track => ({ ...track, ...changes }));
  return { ...playlist, tracks };
}

async function startListening(page: Page, playlist: Playlist, skipCount = 0) {
  await openDraft(page, playlist);
  await clickButton(page, 'Listen');
  for (let count = 0; count < skipCount; count += 1) {
    await clickButton(page, 'Next');
  }
}

async function seekForward(page: Page) {
  await page.getByText('Loading…').waitFor({ state: 'detached' });
  for (let count = 0; count < 5; count += 1) {
    await getSeekBar(page).press('PageUp');
  }
  await getSeekBar(page).blur();
}

test('songs', async ({ page, captureScreen }) => {
  await startListening(page, await generateBell(), 3);
  await seekForward(page);
  await captureScreen('listen');

  await clickButton(page, 'Queue');
  await captureScreen('listen-queue');

  await clickButton(page, 'Close');
  await clickButton(page, 'Minimise');
  await clickButton(page, 'Back');
  await captureScreen('listen-mini');

  const playlist = await generateBell();
  await startListening(page, playlist, playlist.tracks.length);
  await captureScreen('listen-finished');
});

test('segments', async ({ page, captureScreen }) => {
  await startListening(page, await generateIntervals());
  await clickButton(page, 'Next section');
  await captureScreen('listen-intervals');

  await clickButton(page, 'Stay here');
  await captureScreen('listen-held');

  await clickButton(page, 'All sections');
  await captureScreen('listen-sections');

  await clickButton(page, 'Close');
  await clickButton(page, 'Sound');
  await captureScreen('listen-sound');

  await page.getByRole('radio', { name: /^Coach/ }).click();
  await clickButton(page, 'Close');
  await captureScreen('listen-coach');

  const segments = createSegments([
    { type: 'cruise', durationS: 300, bpm: 90 },
    { type: 'climb', durationS: 600, bpm: 75 },
    { type: 'descent', durationS: 600, bpm: 100 },
    { type: 'cruise', durationS: 500, bpm: 90 },
  ]);
  const elevation = Array.from({ length: 101 }, (_, index) => ({
    tS: 20 * index,
    eleM: 80 + 220 * Math.exp(-(((index - 45) / 18) ** 2)),
  }));
  const ride = await generateDevPlaylist(
    { mode: 'ride', segments },
    { title: 'Sunday hills', elevation },
  );
  await startListening(page, ride);
  await clickButton(page, 'Next section');
  await captureScreen('listen-ride');
});

test('golf', async ({ page, captureScreen }) => {
  const playlist = await generateDevPlaylist(
    { mode: 'golf', targetBpm: 112, swingDurationS: 1.07 },
    { title: 'Range session', swing: TOUR_SWING },
  );
  await startListening(page, playlist);
  await seekForward(page);
  await captureScreen('listen-golf');

  await page.getByRole('switch', { name: 'Music' }).click();
  await captureScreen('listen-cues-only');

  await page.getByRole('button', { name: /^Swing/ }).click();
  await captureScreen('listen-swing');
});

test('missing audio', async ({ page, captureScreen }) => {
  await page.goto('/listen');
  await page.getByText('Nothing playing').waitFor();
  await captureScreen('listen-empty');

  const previews = changeTracks(await generateIntervals(), { audioUrl: null });
  await startListening(page, previews);
  await captureScreen('listen-previews-only');

  await startListening(page, changeTracks(previews, { previewUrl: null }));
  await captureScreen('listen-no-audio');

  await clickButton(page, 'Play the click');
  await captureScreen('listen-click-only');
});

test('failures', async ({ page, captureScreen }) => {
  const playlist = changeTracks(await generateBell(), {
    title: LONG_TITLE,
    artist: LONG_TITLE,
    verified: false,
  });
  await page.route('**/dev/media/**', () => undefined);
  await startListening(page, { ...playlist, title: LONG_TITLE });
  await captureScreen('listen-loading');

  await page.route('**/dev/media/**', route => route.abort());
  await startListening(page, await generateBell());
  await captureScreen('listen-offline');
});
