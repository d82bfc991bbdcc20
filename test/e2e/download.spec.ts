import { storePlaylist } from '../sync/serverPlaylists';
import { clickButton, expect, signIn, test } from './fixtures';
import { getSeekBar } from './listenSteps';
import { connectDevice } from './shelfSteps';

test('a downloaded playlist plays offline after a reload', async ({
  page,
  context,
  backend,
}) => {
  const { api, email } = await connectDevice(backend);
  const { id } = await storePlaylist(api, 'Trail', { durationS: 600 });
  await signIn(page, backend, email);
  await page.goto(`/playlist/${id}`);
  await clickButton(page, 'Download');
  await page.getByText('Ready without signal').waitFor();
  await page.reload();
  await page.getByText('Ready without signal').waitFor();
  await context.setOffline(true);

  await clickButton(page, 'Listen');

  await expect(getSeekBar(page)).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expect(page.getByText(/Needs connection|Couldn't play/)).toBeHidden();
});
