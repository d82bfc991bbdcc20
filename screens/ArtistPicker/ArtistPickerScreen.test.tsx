import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../../test/phone/renderApp';

const INVITATION = /Make it sound like you/;

it('generates with the picked artist', async () => {
  const { api } = await renderApp();
  const generatePlaylist = jest.spyOn(api.generation, 'generatePlaylist');
  await pressButton(INVITATION);
  await pressByRole('checkbox', 'Kite Season');

  await pressButton('Generate with 1 artist');

  const [request] = generatePlaylist.mock.calls[0];
  expect(request.taste?.likedArtistIds).toEqual(['kite season']);
});

it('returns to the suggestions with a searched artist picked', async () => {
  await renderApp();
  await pressButton(INVITATION);
  await enterText('Search artists', 'monsoon');
  await advanceTime(250);

  await pressByRole('checkbox', 'Iron Monsoon');

  expect(screen.getByRole('checkbox', { name: 'Iron Monsoon' })).toBeChecked();
  expect(
    screen.getByRole('checkbox', { name: 'Kite Season' }),
  ).toBeOnTheScreen();
});

it('keeps the invitation hidden after a restart after Skip', async () => {
  const services = await renderApp();
  await pressButton(INVITATION);
  await pressButton('Skip');
  screen.unmount();

  await renderApp(services);

  expect(screen.queryByText(INVITATION)).toBeNull();
});

it('shows "Needs connection" while offline', async () => {
  await setOnline(await renderApp(), false);

  await pressButton(INVITATION);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
