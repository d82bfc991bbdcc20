import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { clickButton, expect, test } from './fixtures';
import { getTrackTitles } from './playlistSteps';
import { importSongs } from './tasteSteps';

test('"Liked songs" builds a playlist from an imported library', async ({
  page,
}) => {
  const songs = DEV_SONGS.filter((_song, index) => index % 2 === 0);
  await importSongs(page, songs);
  await clickButton(page, 'Build a playlist');
  await page.getByRole('button', { name: /Music from/ }).click();
  await page.getByRole('radio', { name: /^Liked songs/ }).click();

  await clickButton(page, 'Generate');

  expect(songs.map(({ title }) => title)).toEqual(
    expect.arrayContaining(await getTrackTitles(page)),
  );
});
