import type { Page } from '@playwright/test';
import { DEV_SONGS } from '../../dev/catalog/devSongs';
import type { Playlist } from '../../model/playlist';
import {
  STREAMING_SERVICE_NAMES,
  type StreamingService,
} from '../../model/streamingService';
import { createPlaylist, createTrack } from '../factories/playlist';
import { clickButton } from './fixtures';

/** Nine dev songs. The fake services lack the song at index 0, and have the next eleven. */
export function createExportPlaylist(
  firstSongIndex = 1,
  overrides: Partial<Playlist> = {},
) {
  return createPlaylist({
    title: 'Tuesday tempo',
    targetBpm: 90,
    tracks: DEV_SONGS.slice(firstSongIndex, firstSongIndex + 9).map(song =>
      createTrack({}, song),
    ),
    ...overrides,
  });
}

/** Opens `playlist` as the unsaved draft. */
export async function openDraft(page: Page, playlist: Playlist) {
  await page.addInitScript(
    value =>
      window.localStorage.setItem(
        'instep/draft',
        JSON.stringify({ version: 1, value }),
      ),
    playlist,
  );
  await page.goto(`/playlist/${playlist.id}`);
}

export async function openExportSheet(
  page: Page,
  playlist = createExportPlaylist(),
) {
  await openDraft(page, playlist);
  await clickButton(page, 'Export');
}

export async function clickToOpenWindow(page: Page, buttonName: string) {
  const [popup] = await Promise.all([
    page.context().waitForEvent('page'),
    clickButton(page, buttonName),
  ]);
  return popup;
}

export function allowAccess(popup: Page) {
  return popup.getByText(/^(Allow|Continue)$/).click();
}

export async function connectAndExport(page: Page, service: StreamingService) {
  const name = STREAMING_SERVICE_NAMES[service];
  await page.getByRole('radio', { name }).click();
  await allowAccess(
    await clickToOpenWindow(page, `Connect ${name} and export`),
  );
}
