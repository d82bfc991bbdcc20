import { getGeneratedCover } from '../../components/coverPatterns';
import { createTint } from '../../theme/createTint';
import { createPlaylist, createTrack } from '../factories/playlist';
import { parseChannels } from '../textContrast';
import { clickButton, expect, test } from './fixtures';
import { openDraft } from './listenSteps';
import { getTrackRows } from './playlistSteps';

const ARTWORK_COLOR = '#c81e1e';
const ARTWORK_URL = '/artwork.svg';

function expectBackdrop(page, color) {
  return expect(page.getByTestId('cover-tint')).toHaveCSS(
    'background-color',
    `rgb(${parseChannels(color).join(', ')})`,
  );
}

test.beforeEach(({ page }) =>
  page.route(`**${ARTWORK_URL}`, route =>
    route.fulfill({
      contentType: 'image/svg+xml',
      body: `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9" fill="${ARTWORK_COLOR}"/></svg>`,
    }),
  ),
);

test('the backdrop takes the colour of a generated cover', async ({ page }) => {
  const playlist = createPlaylist();
  const { palette } = getGeneratedCover(playlist.tracks[0].songId);

  await openDraft(page, playlist);

  await expectBackdrop(page, createTint(palette.background, true));
});

test('the backdrop takes the colour of artwork', async ({ page }) => {
  const tracks = [createTrack({ artUrl: ARTWORK_URL })];

  await openDraft(page, createPlaylist({ tracks }));

  await expectBackdrop(page, createTint(ARTWORK_COLOR, true));
});

test("the backdrop takes the generated cover's colour when artwork fails to load", async ({
  page,
}) => {
  const tracks = [ARTWORK_URL, '/health'].map(artUrl =>
    createTrack({ artUrl }),
  );
  const { palette } = getGeneratedCover(tracks[1].songId);
  await openDraft(page, createPlaylist({ tracks }));
  await expectBackdrop(page, createTint(ARTWORK_COLOR, true));
  await getTrackRows(page).first().click();
  await clickButton(page, 'More song actions');

  await clickButton(page, 'Move down');

  await expectBackdrop(page, createTint(palette.background, true));
});
