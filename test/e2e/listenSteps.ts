import type { Page } from '@playwright/test';
import type { Playlist } from '../../model/playlist';

/** Loads the app with `playlist` as its draft, on Playlist Detail. */
export async function openDraft(page: Page, playlist: Playlist) {
  await page.goto('/health');
  await page.evaluate(
    text => window.localStorage.setItem('instep/draft', text),
    JSON.stringify({ version: 1, value: playlist }),
  );
  await page.goto(`/playlist/${playlist.id}`);
}

export function getSeekBar(page: Page) {
  return page.getByRole('slider', { name: 'Position' });
}
