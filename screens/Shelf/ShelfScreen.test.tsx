import { screen, within } from '@testing-library/react-native';
import { ApiError, createNetworkError } from '../../model/errors';
import { EDIT_DEBOUNCE_MS } from '../../stores/sync/syncStore';
import { getTrackTempos } from '../../test/phone/playlistSteps';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderAppAtPath,
  setOnline,
  signInDevice,
} from '../../test/phone/renderApp';
import {
  chooseMenuAction,
  getPlaylistRows,
  getPlaylistTitles,
  openShelf,
} from '../../test/phone/shelfSteps';
import {
  listServerTitles,
  storeConflict,
  storePlaylist,
} from '../../test/sync/serverPlaylists';

async function renameFirstPlaylist(title: string) {
  await chooseMenuAction('Rename');
  await enterText('Name', title);
  await pressButton('Save name');
  await advanceTime(EDIT_DEBOUNCE_MS);
}

describe('saving', () => {
  beforeEach(async () => {
    await openShelf([]);
    await screen.findByText('No playlists yet');
    await pressButton('Build');
  });

  async function generateAndSave() {
    await pressButton('Generate');
    const tempos = await getTrackTempos();
    await pressButton('Save');
    await pressButton('Back');
    await pressByRole('tab', 'Shelf');
    return tempos;
  }

  it('acceptance 1: a saved 160 BPM playlist is on the Shelf', async () => {
    const tempos = await generateAndSave();

    expect(getPlaylistTitles()).toEqual(['Steady 160']);
    expect(Math.min(...tempos)).toBeGreaterThanOrEqual(158);
    expect(Math.max(...tempos)).toBeLessThanOrEqual(162);
  });

  it('acceptance 7: a bell peaks in the middle and gets the two-colour tag', async () => {
    await pressByRole('radio', 'Bell');

    const tempos = await generateAndSave();

    expect(tempos[Math.floor(tempos.length / 2)]).toBeGreaterThan(150);
    expect(Math.max(tempos[0], tempos.at(-1))).toBeLessThan(140);
    expect(
      within(getPlaylistRows()[0]).getByTestId('gradient'),
    ).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('acceptance 10: an offline rename survives a restart and reaches the server on reconnect', async () => {
    const services = await openShelf(['Tuesday tempo']);
    await setOnline(services, false);

    await renameFirstPlaylist('Track night');
    screen.unmount();
    await renderAppAtPath('shelf', services);
    expect(getPlaylistRows()[0]).toHaveAccessibleName(
      /^Track night.*Waiting to sync$/,
    );
    await setOnline(services, true);

    expect(await listServerTitles(services.api)).toEqual(['Track night']);
  });

  it('offers Undo after a deletion', async () => {
    await openShelf(['Tuesday tempo']);
    await chooseMenuAction('Delete');
    await screen.findByText('No playlists yet');

    await pressButton('Undo');

    expect(getPlaylistTitles()).toEqual(['Tuesday tempo']);
  });

  it('reports a rename that the full storage rejects', async () => {
    const { keyValueStore } = await openShelf(['Tuesday tempo']);
    jest.spyOn(keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await renameFirstPlaylist('Track night');

    expect(screen.getByText(/^Not saved.*out of storage/)).toBeOnTheScreen();
  });

  it("shows the server's reason for rejecting an edit", async () => {
    const { api } = await openShelf(['Tuesday tempo']);
    jest
      .spyOn(api.sync, 'putPlaylist')
      .mockRejectedValue(new ApiError('payload_too_large', 'Too large.'));

    await renameFirstPlaylist('Track night');
    await pressButton(/Can't sync$/);

    expect(
      screen.getByText('Saved on this device only. Too large.'),
    ).toBeOnTheScreen();
  });
});

describe('browsing', () => {
  it('finds a misspelt title', async () => {
    await openShelf(['Tuesday tempo', 'Leg day']);

    await enterText(/^Search/, 'tuseday');

    expect(getPlaylistTitles()).toEqual(['Tuesday tempo']);
  });

  it('filters by mode', async () => {
    await openShelf(['Tuesday tempo']);

    await pressByRole('radio', 'Golf playlists');

    expect(screen.getByText('No playlists match')).toBeOnTheScreen();
  });

  it.each([
    [/^Can't reach Instep/, createNetworkError()],
    [
      "Couldn't sync. Try later.",
      new ApiError('service_unavailable', 'Try later.'),
    ],
  ])('shows %s after a failed sync', async (expectedText, error) => {
    const { api } = await openShelf(['Tuesday tempo']);
    jest.spyOn(api.sync, 'putPlaylist').mockRejectedValue(error);

    await renameFirstPlaylist('Track night');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not report an empty Shelf when the first sync fails', async () => {
    const services = await signInDevice();
    jest
      .spyOn(services.api.sync, 'getChanges')
      .mockRejectedValue(
        new ApiError('network_unavailable', 'Needs connection'),
      );

    await renderAppAtPath('shelf', services);

    expect(
      await screen.findByText("Couldn't load your playlists"),
    ).toBeOnTheScreen();
  });
});

it('keeps the sort order after a restart', async () => {
  const services = await openShelf(['Beach', 'Alps', 'Canal']);
  await pressButton('Sort');
  await pressByRole('radio', 'Name');

  screen.unmount();
  await renderAppAtPath('shelf', services);

  expect(getPlaylistTitles()).toEqual(['Alps', 'Beach', 'Canal']);
});

describe('a conflict', () => {
  beforeEach(async () => {
    const services = await signInDevice();
    const playlist = await storePlaylist(services.api, 'Original');
    await storeConflict(
      services.api,
      playlist,
      { title: 'Earlier' },
      { title: 'Later' },
    );
    await renderAppAtPath('shelf', services);
    await pressButton('Compare');
  });

  it('shows both versions side by side', () => {
    expect(screen.getByLabelText('Latest')).toHaveTextContent(/Later/);
    expect(screen.getByLabelText('Copy')).toHaveTextContent(/Earlier/);
  });

  it.each([
    ['Keep only this: Latest', ['Later']],
    ['Keep only this: Copy', ['Earlier']],
    ['Keep both', ['Earlier', 'Later']],
  ])('ends with "%s"', async (buttonName, expectedTitles) => {
    await pressButton(buttonName);

    expect(getPlaylistTitles().sort()).toEqual(expectedTitles);
    expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
  });
});
