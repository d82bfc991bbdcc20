import { generateDevPlaylist } from '../factories/playback';
import { clickButton, expect, test } from './fixtures';
import { getSeekBar, openDraft } from './listenSteps';

test('Listen moves to the next song when one ends', async ({ page }) => {
  const playlist = await generateDevPlaylist({});
  await openDraft(page, playlist);
  await clickButton(page, 'Listen');
  await expect(getSeekBar(page)).not.toHaveAttribute('aria-valuenow', '0');

  await clickButton(page, 'Pause');
  await getSeekBar(page).press('End');
  await getSeekBar(page).press('ArrowLeft');
  await clickButton(page, 'Play');

  await expect(
    page.getByRole('heading', { name: playlist.tracks[1].title }),
  ).toBeVisible();
});

test('the content security policy admits the pitch shifter', async ({
  page,
}) => {
  const messages: string[] = [];
  await openDraft(page, await generateDevPlaylist({}));
  page.on('console', message => messages.push(message.text()));

  await clickButton(page, 'Listen');
  await expect(getSeekBar(page)).not.toHaveAttribute('aria-valuenow', '0');

  expect(messages).toEqual([]);
});
