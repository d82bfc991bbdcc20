import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/phone/createTestServices';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  renderAppAtPath,
  setOnline,
  signInDevice,
} from '../../test/phone/renderApp';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { LIGHT_COLORS } from '../../theme/colors';

async function renameUser(name) {
  await pressButton('Edit name');
  await enterText('Name', name);
  await pressButton('Save name');
}

it('applies the light appearance', async () => {
  await renderAppAtPath('profile');

  await pressButton('Appearance');
  await pressByRole('radio', 'Light');

  expect(screen.getByRole('heading', { name: 'Profile' })).toHaveStyle({
    color: LIGHT_COLORS.textPrimary,
  });
});

it("uses the profile's height in Run mode", async () => {
  await renderAppAtPath('profile');
  await pressButton('Height');
  await enterText('Centimetres', '180');
  await pressButton('Save');

  await pressByRole('tab', 'Build');
  await pressByRole('radio', 'Run');

  expect(screen.getByLabelText('166 steps /min')).toBeOnTheScreen();
});

it("shows an edited name on the user's other device", async () => {
  const serverStore = new MemoryStore();
  await renderAppAtPath(
    'profile',
    await signInDevice(createTestServices({ serverStore })),
  );
  await renameUser('Trail runner');
  await advanceTime(5000);
  screen.unmount();

  await renderAppAtPath(
    'profile',
    await signInDevice(createTestServices({ serverStore })),
  );

  expect(
    await screen.findByRole('heading', { name: 'Trail runner' }),
  ).toBeOnTheScreen();
});

describe('with a full storage', () => {
  beforeEach(async () => {
    const { keyValueStore } = await renderAppAtPath(
      'profile',
      await signInDevice(),
    );
    jest.spyOn(keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
  });

  it('keeps the typed name', async () => {
    await renameUser('Trail runner');

    expect(screen.getByDisplayValue('Trail runner')).toBeOnTheScreen();
  });

  it('keeps the typed height', async () => {
    await pressButton('Height');
    await enterText('Centimetres', '180');

    await pressButton('Save');

    expect(screen.getByDisplayValue('180')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('does not ask when everything is synced', async () => {
    await renderAppAtPath('profile', await signInDevice());

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('keeps a draft that is edited during its sync', async () => {
    const { api } = await renderApp(await signInDevice());
    await pressButton('Generate');
    await pressButton('Back');
    await advanceTime(5000);
    jest.spyOn(api.sync, 'getChanges').mockReturnValue(new Promise(() => {}));
    await pressByRole('tab', 'Profile');
    await pressButton('Sign out');

    await pressByRole('tab', 'Build');
    await pressButton(/Not saved yet/);
    await pressButton('More actions');
    await pressButton('Rename');
    await enterText('Name', 'Track night');
    await pressButton('Save name');
    await advanceTime(10_000);

    expect(
      screen.getByRole('heading', { name: 'Track night' }),
    ).toBeOnTheScreen();
  });

  it('warns about an unsynced edit', async () => {
    await setOnline(
      await renderAppAtPath('profile', await signInDevice()),
      false,
    );
    await renameUser('Trail runner');

    await pressButton('Sign out');

    expect(
      screen.getByRole('heading', { name: '1 change not synced' }),
    ).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('stays disabled until the confirmation matches', async () => {
    await renderAppAtPath('delete-account', await signInDevice());

    await enterText('Type DELETE to confirm', 'DELET');

    expect(
      screen.getByRole('button', { name: 'Delete account' }),
    ).toBeDisabled();
  });

  it('shows "Needs connection" while offline', async () => {
    await setOnline(
      await renderAppAtPath('delete-account', await signInDevice()),
      false,
    );
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete account');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('acceptance 12: signs out, empties the Shelf and disables share links', async () => {
    const { api } = await renderApp(await signInDevice());
    for (let index = 0; index < 2; index += 1) {
      await pressButton('Generate');
      await pressButton('Save');
      await pressButton('Back');
    }
    await advanceTime(5000);
    const { playlists } = await api.sync.getChanges(null);
    const { shareId } = await api.share.createLink(playlists[1].id);

    await pressByRole('tab', 'Profile');
    await pressButton('Delete account');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete account');

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
    await pressByRole('tab', 'Shelf');
    expect(screen.getByText('No playlists yet')).toBeOnTheScreen();
    await expect(api.share.getSharedPlaylist(shareId)).rejects.toThrow(
      'Not available',
    );
  });
});
