import { storePlaylist } from '../sync/serverPlaylists';
import { clickButton, completeSignIn, expect, test } from './fixtures';
import { connectDevice } from './shelfSteps';

let requestPaths: string[];

test.beforeEach(async ({ page, backend }) => {
  const { api } = await connectDevice(backend);
  const { id } = await storePlaylist(api, 'Tuesday tempo');
  requestPaths = [];
  page.on('request', request =>
    requestPaths.push(new URL(request.url()).pathname),
  );
  await page.goto((await api.share.createLink(id)).url);
  await page.getByRole('button', { name: 'Play previews' }).waitFor();
});

test('the link page loads no other screen', async ({ request }) => {
  const scripts = await Promise.all(
    requestPaths
      .filter(path => path.endsWith('.js'))
      .map(async path => (await request.get(path)).text()),
  );

  expect(
    ['Play previews', 'Generate', 'Copy as text'].filter(label =>
      scripts.some(script => script.includes(`\`${label}\``)),
    ),
  ).toEqual(['Play previews']);
});

test('the link page uses the preloaded playlist', () => {
  expect(requestPaths.filter(path => path.startsWith('/share/'))).toHaveLength(
    1,
  );
});

test('the link page exports a file', async ({ page }) => {
  await clickButton(page, 'Export');
  await page.getByRole('radio', { name: /file/i }).click();
  await clickButton(page, 'Choose a format');
  const download = page.waitForEvent('download');

  await clickButton(page, /CSV/);

  expect((await download).suggestedFilename()).toBe('Tuesday tempo.csv');
});

test('previews continue when the link page opens Listen', async ({ page }) => {
  await clickButton(page, 'Play previews');

  await clickButton(page, /^Open player/);
  await clickButton(page, 'Minimise');

  await expect(page).toHaveURL(/\/s\//);
  await expect(
    page.getByRole('button', { name: 'Pause', exact: true }),
  ).toBeVisible();
});

test('the link page saves the playlist after a sign-in', async ({
  page,
  backend,
}) => {
  await clickButton(page, 'Save to my Shelf');

  await completeSignIn(page, backend);

  await expect(
    page.getByRole('button', { name: 'Open on my Shelf' }),
  ).toBeVisible();
});

test('the link page opens the Build tab', async ({ page }) => {
  await clickButton(page, 'Build your own');

  await expect(page.getByRole('button', { name: 'Generate' })).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the link page says that export needs a connection', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await clickButton(page, 'Export');

  await expect(page.getByRole('alert')).toHaveText('Needs connection');
});
