import { FAKE_SIGN_IN_CODE } from '../../dev/devSettings';
import { createNetworkError } from '../../model/errors';
import { createPlaylist } from '../../test/factories/playlist';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createTestServices } from '../../test/phone/createTestServices';
import { expireStoredSession } from '../../test/phone/sessionSteps';
import { listStoredUserIds } from './accountKeys';
import { createScopeStore } from './scopeStore';

const EMAIL = 'runner@example.com';
const OTHER_EMAIL = 'rider@example.com';

let serverStore, services, scope;

beforeEach(() => {
  serverStore = new MemoryStore();
  services = createTestServices({ serverStore });
  scope = createScopeStore(services);
});

const getStores = () => scope.getState().stores;
const getSession = () => getStores().session.getState();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function signIn(email = EMAIL) {
  await getSession().requestCode(email);
  await getSession().signInWithCode({ email, code: FAKE_SIGN_IN_CODE });
}

function restartWithExpiredSession() {
  const { keyValueStore } = expireStoredSession(services);
  services = { ...createTestServices({ serverStore }), keyValueStore };
  scope = createScopeStore(services);
}

async function deleteAccountOnOtherDevice() {
  const { auth } = createTestServices({ serverStore }).api;
  await auth.requestCode(EMAIL);
  await auth.verifyCode({ email: EMAIL, code: FAKE_SIGN_IN_CODE });
  await auth.deleteAccount();
}

describe('a scope', () => {
  it('continues when a guest signs in', async () => {
    const guestStores = getStores();

    await signIn();

    expect(getStores()).toBe(guestStores);
  });

  it('continues when an expired account signs in again', async () => {
    await signIn();
    restartWithExpiredSession();
    const expiredStores = getStores();

    await signIn();

    expect(getStores()).toBe(expiredStores);
  });
});

describe.each([
  ['sign-out', () => getSession().signOut()],
  ['deletion', () => getSession().deleteAccount(getSession().user.id)],
  ['a sign-in to another account', () => signIn(OTHER_EMAIL)],
])('after %s', (_name, exitAccount) => {
  let previousStores;

  beforeEach(async () => {
    await signIn();
    previousStores = getStores();
    previousStores.draft.getState().setPlaylist(createPlaylist());
    services.keyValueStore.setString('newFeature', 'value');
    services.keyValueStore.setString('device/newFeature', 'value');
    await exitAccount();
  });

  it('the draft is empty', () => {
    expect(getStores().draft.getState().playlist).toBeNull();
  });

  it('the query cache is replaced', () => {
    expect(getStores().queryClient).not.toBe(previousStores.queryClient);
  });

  it('an undeclared key is removed', () => {
    expect(services.keyValueStore.getString('newFeature')).toBeUndefined();
  });

  it('a device key is kept', () => {
    expect(services.keyValueStore.getString('device/newFeature')).toBe('value');
  });

  it('a late write of the previous scope is ignored', () => {
    previousStores.draft
      .getState()
      .setPlaylist(createPlaylist({ title: 'Late response' }));

    expect([...services.keyValueStore.values.values()].join()).not.toContain(
      'Late response',
    );
  });

  it('the previous scope never receives the next user', async () => {
    await signIn(OTHER_EMAIL);

    expect(previousStores.session.getState().user).toBeNull();
  });
});

describe('deleteAccount', () => {
  beforeEach(() => signIn());

  it('rejects the id of an earlier user', async () => {
    const { user, deleteAccount } = getSession();
    await signIn(OTHER_EMAIL);

    await expect(deleteAccount(user.id)).rejects.toThrow(
      'is not the current user',
    );
  });

  it('reports a deletion whose response is lost', async () => {
    services.api.auth.deleteAccount = async () => {
      await deleteAccountOnOtherDevice();
      throw createNetworkError();
    };

    await getSession().deleteAccount(getSession().user.id);

    expect(getSession()).toMatchObject({ user: null, hasDeletionNotice: true });
  });

  it('rejects when the request is lost', async () => {
    services.api.auth.deleteAccount = () =>
      Promise.reject(createNetworkError());

    await expect(
      getSession().deleteAccount(getSession().user.id),
    ).rejects.toThrow('Needs connection');
  });
});

describe('a device with an unsynced playlist', () => {
  beforeEach(async () => {
    await signIn();
    services.networkMonitor.setOnline(false);
    getStores().shelf.getState().savePlaylist(createPlaylist());
  });

  it('keeps it while the expired account exists', async () => {
    restartWithExpiredSession();
    await flushPromises();

    expect(Object.keys(getStores().shelf.getState().playlists)).toHaveLength(1);
  });

  it('erases it at launch when the expired account was deleted', async () => {
    await deleteAccountOnOtherDevice();

    restartWithExpiredSession();
    await flushPromises();

    expect(listStoredUserIds(services.keyValueStore)).toEqual([]);
  });

  it('erases it on reconnection when the signed-out account was deleted', async () => {
    await getSession().signOut();
    await deleteAccountOnOtherDevice();

    services.networkMonitor.setOnline(true);
    await flushPromises();

    expect(listStoredUserIds(services.keyValueStore)).toEqual([]);
  });
});
