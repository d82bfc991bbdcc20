import type { Page } from '@playwright/test';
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

test('the content security policy admits the time stretcher', async ({
  page,
}) => {
  const messages: string[] = [];
  await openDraft(page, await generateDevPlaylist({}));
  page.on('console', message => messages.push(message.text()));

  await clickButton(page, 'Listen');
  await expect(getSeekBar(page)).not.toHaveAttribute('aria-valuenow', '0');

  expect(messages).toEqual([]);
});

test('at most two decoded songs remain after five', async ({ page }) => {
  const playlist = await generateDevPlaylist({});
  const tracks = playlist.tracks.map(track => ({ ...track, audioUrl: null }));
  await openDraft(page, { ...playlist, tracks });
  await clickButton(page, 'Listen');

  for (let count = 0; count < 5; count += 1) {
    await expect(page.getByText('Loading…')).toBeHidden();
    await clickButton(page, 'Next');
  }

  await expect.poll(() => countAudioBuffers(page)).toBe(2);
});

/** `Runtime.queryObjects` collects garbage before it lists the instances. */
async function countAudioBuffers(page: Page) {
  const session = await page.context().newCDPSession(page);
  const prototype = await session.send('Runtime.evaluate', {
    expression: 'AudioBuffer.prototype',
  });
  const { objects } = await session.send('Runtime.queryObjects', {
    prototypeObjectId: prototype.result.objectId!,
  });
  const { result } = await session.send('Runtime.callFunctionOn', {
    objectId: objects.objectId,
    functionDeclaration: 'function () { return this.length; }',
  });
  await session.detach();
  return result.value;
}
