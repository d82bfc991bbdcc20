import { FAKE_SIGN_IN_CODE } from '../../dev/devSettings';
import { FakeApiClient } from '../../dev/fakeApi/FakeApiClient';
import { createNetworkError } from '../../model/errors';
import type { Playlist } from '../../model/playlist';
import type { SyncApi } from '../../services/api/SyncApi';
import { ListenerSet } from '../../services/ListenerSet';
import { createSessionStore } from '../../stores/sessionStore';
import { createSyncedStores } from '../../stores/sync/SyncedStores';
import { createPlaylist } from '../factories/playlist';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { MemoryStore } from '../fakes/MemoryStore';
import { ManualClock } from './ManualClock';
import { SharedStorage } from './SharedStorage';

export type Device = ReturnType<typeof createDevice>;

/** Launches the real stores on FakeApiClient. Pass a device for a restart of it, or for a second tab. */
export function createDevice({
  serverStore = new MemoryStore(),
  keyValueStore = new SharedStorage(),
} = {}) {
  const networkMonitor = new FakeNetworkMonitor();
  const services = {
    api: new FakeApiClient({
      serverUrl: 'https://instep.test',
      serverStore,
      networkMonitor,
    }),
    authBrowser: { runFlow: async () => null },
    foregroundMonitor: new ListenerSet<boolean>(),
    keyValueStore,
    networkMonitor,
  };
  const clock = new ManualClock();
  const session = createSessionStore(services);
  const stores = createSyncedStores(services, session, clock);
  const { syncNow } = stores.sync.getState();
  const { savePlaylist, updatePlaylist, deletePlaylist } =
    stores.shelf.getState();
  const listPlaylists = () => Object.values(stores.shelf.getState().playlists);

  return {
    ...services,
    ...stores,
    clock,
    serverStore,
    session,
    syncNow,
    deletePlaylist,
    listPlaylists,
    listTitles: () =>
      listPlaylists()
        .map(({ title }) => title)
        .sort(),
    getPlaylist: (id: string) => stores.shelf.getState().playlists[id],
    renamePlaylist: (id: string, title: string) =>
      updatePlaylist(id, playlist => ({ ...playlist, title })),

    /** Saves a new playlist and returns its id. */
    addPlaylist(overrides: Partial<Playlist> = {}) {
      const playlist = createPlaylist(overrides);
      savePlaylist(playlist);
      return playlist.id;
    },

    async signIn(email = 'runner@example.com') {
      await session.getState().requestCode(email);
      await session
        .getState()
        .signInWithCode({ email, code: FAKE_SIGN_IN_CODE });
      await syncNow();
    },
  };
}

/** Pass a device to get another device of its account. */
export async function createSignedInDevice({
  serverStore = new MemoryStore(),
} = {}) {
  const device = createDevice({ serverStore });
  await device.signIn();
  return device;
}

/** Returns two devices of one account that both have the playlist `id`, titled "Original". */
export async function createDevicePair() {
  const phone = await createSignedInDevice();
  const id = phone.addPlaylist({ title: 'Original' });
  await phone.syncNow();
  return { phone, tablet: await createSignedInDevice(phone), id };
}

/** Runs `intercept` once, after the server has handled the next call and before the device gets the response. */
export function interceptNextResponse(
  { api }: Device,
  methodName: keyof SyncApi,
  intercept: () => unknown,
) {
  const method = api.sync[methodName] as (
    ...args: unknown[]
  ) => Promise<unknown>;
  Object.assign(api.sync, {
    async [methodName](...args: unknown[]) {
      Object.assign(api.sync, { [methodName]: method });
      const response = await method(...args);
      await intercept();
      return response;
    },
  });
}

export function dropNextResponse(device: Device, methodName: keyof SyncApi) {
  interceptNextResponse(device, methodName, () =>
    Promise.reject(createNetworkError()),
  );
}
