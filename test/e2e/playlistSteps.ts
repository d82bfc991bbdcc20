import type { Page } from '@playwright/test';

/** A row's label is "title, artist, length, tempo". */
export function getTrackRows(page: Page) {
  return page.getByRole('button', { name: /, \d+:\d\d, .*BPM/ });
}

export function getTrackLabels(page: Page) {
  return getTrackRows(page).evaluateAll(rows =>
    rows.map(row => row.getAttribute('aria-label')!),
  );
}
