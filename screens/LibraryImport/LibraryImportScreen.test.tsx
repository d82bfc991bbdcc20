import { screen } from '@testing-library/react-native';
import { DEV_SONGS } from '../../dev/catalog/devSongs';
import {
  enterText,
  pressButton,
  renderAppAtPath,
  setOnline,
} from '../../test/phone/renderApp';

const LINE = `${DEV_SONGS[0].artist} - ${DEV_SONGS[0].title}`;
const FIELD_LABEL = 'One song on each line';

async function pasteLine() {
  await pressButton(/Paste a list/);
  await enterText(FIELD_LABEL, LINE);
  await pressButton('Find these songs');
}

it('restores a removed import with Undo', async () => {
  await renderAppAtPath('profile');
  await pressButton(/Bring your library/);
  await pasteLine();
  await screen.findByText('Your music is in');
  await pressButton('Back');
  await pressButton(/Bring your library/);
  await pressButton(/Pasted list/);
  await pressButton(/Remove/);

  await pressButton('Undo');

  expect(screen.getByText(/1 song · 1 artist/)).toBeOnTheScreen();
});

it('keeps the pasted text when the import needs a connection', async () => {
  await setOnline(await renderAppAtPath('taste/import'), false);
  await pasteLine();
  await screen.findByText('Needs connection');

  await pressButton(/Paste a list/);

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(LINE);
});

it('stores nothing when a response arrives after Cancel', async () => {
  const { api } = await renderAppAtPath('taste/import');
  const { matchSongs } = api.taste;
  jest
    .spyOn(api.taste, 'matchSongs')
    .mockImplementationOnce(async (songs, signal) => {
      await new Promise(resolve => signal?.addEventListener('abort', resolve));
      return matchSongs(songs);
    });
  await pasteLine();

  await pressButton('Cancel');

  expect(screen.getByText('Where is your music?')).toBeOnTheScreen();
  expect(screen.queryByText('Imported')).toBeNull();
});
