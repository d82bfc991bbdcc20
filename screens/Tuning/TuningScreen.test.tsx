import { fireEvent, screen } from '@testing-library/react-native';
import { DEV_SONGS } from '../../dev/catalog/devSongs';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../../test/phone/renderApp';

async function openTuning() {
  const services = await renderApp();
  await pressButton('Tune');
  return services;
}

async function addSeed({ title }) {
  await pressButton('Add seed song');
  await enterText('Search songs', title);
  await advanceTime(250);
  await pressButton(new RegExp(`^${title},`));
}

function incrementSlider(name) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

async function getFittingSongCount() {
  await advanceTime(250);
  await advanceTime(50);
  return parseInt(screen.getByText(/^\d+ songs?$/).props.children, 10);
}

it('acceptance 8: a sixth seed is blocked with "Maximum 5"', async () => {
  await openTuning();
  for (const song of DEV_SONGS.slice(0, 5)) {
    await addSeed(song);
  }

  await pressButton('Add seed song');

  expect(screen.getByText('Maximum 5')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search songs')).toBeNull();
});

it('generates with the applied tuning', async () => {
  const [song] = DEV_SONGS;
  const generatePlaylist = jest.spyOn(
    (await openTuning()).api.generation,
    'generatePlaylist',
  );
  await pressByRole('checkbox', 'Rock');
  await pressButton('Add artist');
  await enterText('Search artists', song.artist);
  await pressButton(song.artist);
  await addSeed(song);
  ['Tolerance', 'Popularity', 'Taste', `Lean towards ${song.artist}`].forEach(
    incrementSlider,
  );
  await pressByRole('switch', 'Hide explicit songs');
  await pressByRole('switch', 'Allow half and double time');

  await pressButton('Apply');
  await pressButton('Generate');

  expect(generatePlaylist.mock.calls[0][0].tuning).toMatchObject({
    genres: ['rock'],
    artists: [{ id: song.artistIds[0], weight: 0.8 }],
    toleranceBpm: 3,
    seedSongIds: [song.id],
    tastePct: 65,
    popularity: 20,
    hideExplicit: true,
    allowHalfAndDouble: false,
  });
});

it('counts fewer fitting songs once a genre is selected', async () => {
  await openTuning();
  const initialCount = await getFittingSongCount();

  await pressByRole('checkbox', 'Rock');

  expect(await getFittingSongCount()).toBeLessThan(initialCount);
});

it('leaves the tuning unchanged when the draft is discarded', async () => {
  await openTuning();
  await pressByRole('checkbox', 'Rock');

  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Tune');
  expect(
    await screen.findByRole('checkbox', { name: 'Rock' }),
  ).not.toBeChecked();
});

it('keeps the draft when the user stays', async () => {
  await openTuning();
  await pressByRole('checkbox', 'Rock');
  await pressButton('Close');

  await pressButton('Stay');

  expect(await screen.findByRole('checkbox', { name: 'Rock' })).toBeChecked();
});

it('restores the defaults on Reset', async () => {
  await openTuning();
  incrementSlider('Tolerance');

  await pressButton('Reset');

  expect(
    screen.getByRole('adjustable', { name: 'Tolerance' }),
  ).toHaveAccessibilityValue({ now: 2 });
});

it('loads the genres when the connection returns', async () => {
  const services = await renderApp();
  await setOnline(services, false);
  await pressButton('Tune');
  await screen.findByText('Needs connection');

  await setOnline(services, true);

  expect(
    await screen.findByRole('checkbox', { name: 'Rock' }),
  ).toBeOnTheScreen();
});

it('deselects a genre that is then excluded', async () => {
  await openTuning();
  await pressByRole('checkbox', 'Rock');
  await pressButton(/Leave out/);

  fireEvent.press(screen.getAllByRole('checkbox', { name: 'Rock' }).at(-1)!);
  await pressButton('Done');
  await pressButton('Apply');

  expect(await screen.findByText('All but Rock · ±2 BPM')).toBeOnTheScreen();
});
