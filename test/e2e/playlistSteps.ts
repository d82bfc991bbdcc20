import { expect, type Page } from '@playwright/test';
import { parseTrackLabel, TRACK_LABEL_PATTERN } from '../trackLabel';

const TALL_WINDOW_HEIGHT = 4000;

export function getTrackRows(page: Page) {
  return page.getByRole('button', { name: TRACK_LABEL_PATTERN });
}

/** Returns every track of Playlist Detail. The list mounts only the rows in view, so the window grows meanwhile. */
export async function getTracks(page: Page) {
  const viewport = page.viewportSize()!;
  const summary = page.getByText(/^\d+ songs? · /).filter({ visible: true });
  await getTrackRows(page).first().waitFor();
  await page.setViewportSize({ ...viewport, height: TALL_WINDOW_HEIGHT });
  let labels: string[] = [];
  await expect(async () => {
    labels = await getTrackRows(page).evaluateAll(rows =>
      rows
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map(row => row.getAttribute('aria-label')!),
    );
    expect(labels).toHaveLength(parseInt(await summary.innerText(), 10));
  }).toPass();
  await page.setViewportSize(viewport);
  return labels.map(parseTrackLabel);
}

export async function getTrackTitles(page: Page) {
  return (await getTracks(page)).map(({ title }) => title);
}
