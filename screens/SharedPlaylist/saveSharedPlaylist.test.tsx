import { screen } from '@testing-library/react-native';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createTestServices } from '../../test/phone/createTestServices';
import {
  advanceTime,
  pressButton,
  renderAppAtPath,
  signInDevice,
} from '../../test/phone/renderApp';
import { completeSignIn } from '../../test/phone/sessionSteps';
import { storePlaylist } from '../../test/sync/serverPlaylists';

const OWNER_EMAIL = 'owner@example.com';

let services;

beforeEach(async () => {
  const serverStore = new MemoryStore();
  const { api } = await signInDevice(
    createTestServices({ serverStore }),
    OWNER_EMAIL,
  );
  const { id } = await storePlaylist(api, 'Tuesday tempo', { durationS: 600 });
  const { shareId } = await api.share.createLink(id);
  services = await renderAppAtPath(
    `s/${shareId}`,
    createTestServices({ serverStore }),
  );
  await pressButton('Save to my Shelf');
});

async function listSyncedTitles() {
  await advanceTime(1000);
  const { playlists } = await services.api.sync.getChanges(null);
  return playlists.map(({ title }) => title);
}

it('saves a copy after the guest signs in', async () => {
  await completeSignIn('friend@example.com');

  expect(await listSyncedTitles()).toEqual(['Tuesday tempo']);
});

it('saves no copy when the account already has the playlist', async () => {
  await completeSignIn(OWNER_EMAIL);

  expect(await listSyncedTitles()).toEqual(['Tuesday tempo']);
});

it('opens the saved copy', async () => {
  await completeSignIn('friend@example.com');

  await pressButton('Open on my Shelf');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('offers to save again after the guest closes Sign-in', async () => {
  await pressButton('Close');

  expect(
    await screen.findByRole('button', {
      name: 'Save to my Shelf',
      busy: false,
    }),
  ).toBeEnabled();
});
