import { createPlaylist, createTrack } from '../factories/playlist';
import { clickButton, expect, test } from './fixtures';
import { openDraft } from './listenSteps';
import { getTrackRows, getTrackTitles } from './playlistSteps';
import { dragWithTouch, startTouchDrag } from './touchSteps';

/** More tracks than the list mounts at once. */
const TITLES = Array.from({ length: 45 }, (_, index) => `Track ${index}`);

function getRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

function getFirstHandle(page) {
  return page.getByTestId('drag-handle').first();
}

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(async ({ page }) => {
  const tracks = TITLES.map(title => createTrack({ title }));
  await openDraft(page, createPlaylist({ tracks }));
  await getRow(page, TITLES[0]).waitFor();
});

test('dragging a handle reorders the playlist', async ({ page }) => {
  const [first, second, third, ...others] = TITLES;

  await dragWithTouch(page, getFirstHandle(page), { x: 0, y: 135 });

  await expect
    .poll(() => getTrackTitles(page))
    .toEqual([second, third, first, ...others]);
});

test('a row that is held at the bottom edge scrolls to the end of the list', async ({
  page,
}) => {
  const [first, ...others] = TITLES;
  const { y, height } = await getFirstHandle(page).boundingBox();
  const liftFinger = await startTouchDrag(page, getFirstHandle(page), {
    x: 0,
    y: page.viewportSize()!.height - y - height,
  });
  await expect(page.getByRole('button', { name: 'Add a song' })).toBeInViewport(
    { ratio: 1, timeout: 0 },
  );

  await liftFinger();

  await expect(getTrackRows(page).last()).toContainText(first);
  expect(await getTrackTitles(page)).toEqual([...others, first]);
});

test('recycled rows are in reading order after a scroll', async ({ page }) => {
  await page
    .getByRole('button', { name: 'Add a song' })
    .scrollIntoViewIfNeeded();

  await expect(getTrackRows(page).last()).toContainText(TITLES.at(-1)!);
});

test('swiping a row removes its track', async ({ page }) => {
  await dragWithTouch(page, getRow(page, TITLES[0]), { x: -160, y: 0 });

  await page.getByText(/^Removed/).waitFor();
  expect(await getTrackTitles(page)).toEqual(TITLES.slice(1));
});

test('a swiped row is closed after Undo', async ({ page }) => {
  await dragWithTouch(page, getRow(page, TITLES[0]), { x: -160, y: 0 });

  await clickButton(page, 'Undo');

  await expect(getRow(page, TITLES[0])).toBeInViewport({ ratio: 1 });
});

test('an expanded row leaves room for a toast below it', async ({ page }) => {
  await getRow(page, TITLES[8]).click();

  await expect(page.getByRole('button', { name: 'Swap' })).toBeInViewport();
  await expect(getRow(page, TITLES[9])).toBeInViewport({ ratio: 1 });
});

test('the list follows a row that Move down takes past its edge', async ({
  page,
}) => {
  await getRow(page, TITLES[6]).click();
  await clickButton(page, 'More song actions');
  const button = page.getByRole('button', { name: 'Move down' });
  await button.focus();

  for (let pressCount = 0; pressCount < 8; pressCount += 1) {
    await page.keyboard.press('Enter');

    await expect(button).toBeInViewport({ ratio: 1 });
  }
  await expect(getRow(page, TITLES[14])).toBeInViewport();
});
