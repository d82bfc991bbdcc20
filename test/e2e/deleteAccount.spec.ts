import { storePlaylist } from '../sync/serverPlaylists';
import { clickButton, expect, openTab, signIn, test } from './fixtures';
import { connectDevice } from './shelfSteps';

test('acceptance 12: deleting the account signs out, empties the Shelf and disables share links', async ({
  page,
  backend,
}) => {
  const { api, email } = await connectDevice(backend);
  await storePlaylist(api, 'Tuesday tempo');
  const { url: shareUrl } = await api.share.createLink(
    (await storePlaylist(api, 'Track night')).id,
  );
  await signIn(page, backend, email);
  await openTab(page, 'Profile');

  await clickButton(page, 'Delete account');
  await expect(page.getByText('2 playlists will be deleted')).toBeVisible();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await openTab(page, 'Shelf');
  await expect(page.getByText('No playlists yet')).toBeVisible();
  await page.goto(shareUrl);
  await expect(page.getByText('Not available')).toBeVisible();
});
