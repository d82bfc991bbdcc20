import { expect, type Page } from '@playwright/test';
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

/** The grid ignores touches until it has measured its rows, after which it positions them absolutely. */
export async function waitUntilSortable(page: Page) {
  await expect
    .poll(() =>
      page
        .getByTestId('drag-handle')
        .first()
        .evaluate(handle => {
          let ancestor = handle.parentElement!;
          while (getComputedStyle(ancestor).position !== 'absolute') {
            ancestor = ancestor.parentElement!;
          }
          return ancestor.querySelectorAll('[data-testid=drag-handle]').length;
        }),
    )
    .toBe(1);
}

export async function getTrackTitles(page: Page) {
  return (await getTracks(page)).map(({ title }) => title);
}
