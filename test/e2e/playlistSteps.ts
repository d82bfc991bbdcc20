import type { Page } from '@playwright/test';
import { parseTrackLabel, TRACK_LABEL_PATTERN } from '../trackLabel';

export function getTrackRows(page: Page) {
  return page.getByRole('button', { name: TRACK_LABEL_PATTERN });
}

/** Returns the tracks of Playlist Detail, once every row has mounted. */
export async function getTracks(page: Page) {
  await getTrackRows(page).first().waitFor();
  await page
    .getByRole('progressbar', { name: 'Loading songs' })
    .waitFor({ state: 'detached' });
  const labels = await getTrackRows(page).evaluateAll(rows =>
    rows.map(row => row.getAttribute('aria-label')!),
  );
  return labels.map(parseTrackLabel);
}

export async function getTrackTitles(page: Page) {
  return (await getTracks(page)).map(({ title }) => title);
}
