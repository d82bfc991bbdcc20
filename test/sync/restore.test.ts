import { randomUUID } from 'node:crypto';
import { ApiError } from '../../model/errors';
import { createPutRequest } from '../factories/mutations';
import { createPlaylist } from '../factories/playlist';
import { createRideRecord } from '../factories/records';
import { setUpTestServer } from '../server/setUpTestServer';
import { createBackup } from './createBackup';
import { SimulatedDevice } from './SimulatedDevice';

const testServer = setUpTestServer();
const playlist = createPlaylist({ title: 'Original' });
const ride = createRideRecord();
let phone: SimulatedDevice;
let laptop: SimulatedDevice;
let shareId: string;
let restoreBackup: () => Promise<void>;

beforeEach(async () => {
  const email = `${randomUUID()}@example.com`;
  phone = new SimulatedDevice(testServer);
  laptop = new SimulatedDevice(testServer);
  await phone.signIn(email);
  await laptop.signIn(email);
  phone.app.shelf.getState().savePlaylist(playlist);
  phone.app.rides.getState().saveItem(ride);
  phone.app.profile.getState().updateFields({ heightCm: 170 });
  await phone.syncReliably();
  ({ shareId } = await phone.app.client.share.createLink(playlist.id));
  await syncBoth();
  restoreBackup = await createBackup(testServer.database);
});

async function syncBoth() {
  await phone.syncReliably();
  await laptop.syncReliably();
}

function queueRename({ app }: SimulatedDevice, title: string) {
  app.shelf
    .getState()
    .updatePlaylist(playlist.id, current => ({ ...current, title }));
}

function renamePlaylist(device: SimulatedDevice, title: string) {
  queueRename(device, title);
  return device.syncReliably();
}

function deletePlaylist(device: SimulatedDevice) {
  device.app.shelf.getState().deletePlaylist(playlist.id);
  return device.syncReliably();
}

function updateProfile(device: SimulatedDevice, fields: object) {
  device.app.profile.getState().updateFields(fields);
  return device.syncReliably();
}

function listTitles(device: SimulatedDevice) {
  return device
    .listPlaylists()
    .map(({ title }) => title)
    .sort();
}

async function getLinkStatus(id = shareId) {
  return (await testServer.server.inject(`/share/${id}`)).statusCode;
}

describe('a playlist', () => {
  it('gets back a lost edit, without a copy', async () => {
    await renamePlaylist(phone, 'Lost');
    await restoreBackup();

    await syncBoth();

    expect(listTitles(laptop)).toEqual(['Lost']);
  });

  it('returns when it was created after the backup', async () => {
    phone.app.shelf.getState().savePlaylist(createPlaylist({ title: 'Lost' }));
    await phone.syncReliably();
    await restoreBackup();

    await syncBoth();

    expect(listTitles(laptop)).toEqual(['Lost', 'Original']);
  });

  it('returns after a sign-out while the server is unreachable', async () => {
    const { user, signOut } = phone.app.session.getState();
    await renamePlaylist(phone, 'Lost');
    await phone.setOnline(false);
    await signOut();
    await restoreBackup();

    await phone.signIn(user!.email);
    await syncBoth();

    expect(listTitles(laptop)).toEqual(['Lost']);
  });

  it('takes a pending edit of a lost version, without a copy', async () => {
    await renamePlaylist(phone, 'Lost');
    await restoreBackup();

    queueRename(phone, 'Pending');
    await syncBoth();

    expect(listTitles(laptop)).toEqual(['Pending']);
  });

  it('takes the later of two lost versions, without a copy', async () => {
    await renamePlaylist(phone, 'Earlier');
    await laptop.syncReliably();
    await renamePlaylist(laptop, 'Later');
    await restoreBackup();

    await syncBoth();

    expect(listTitles(laptop)).toEqual(['Later']);
  });

  it('keeps both versions that received the same revision', async () => {
    await renamePlaylist(phone, 'Lost');
    await restoreBackup();
    await renamePlaylist(laptop, 'Laptop');

    await renamePlaylist(phone, 'Phone');

    expect(listTitles(phone)).toEqual(['Laptop', 'Phone']);
  });

  it('stays deleted', async () => {
    await deletePlaylist(phone);
    await restoreBackup();

    await syncBoth();

    expect(listTitles(laptop)).toEqual([]);
  });

  it('stays deleted when only another device has seen the deletion', async () => {
    await deletePlaylist(phone);
    await laptop.syncReliably();
    await restoreBackup();

    await laptop.syncReliably();

    expect(listTitles(laptop)).toEqual([]);
  });

  it('keeps an edit that is concurrent with a lost deletion as a copy', async () => {
    await deletePlaylist(phone);
    await restoreBackup();
    await renamePlaylist(laptop, 'Laptop');

    await syncBoth();

    expect(laptop.listPlaylists()).toMatchObject([
      { title: 'Laptop', conflictOfId: playlist.id },
    ]);
  });

  it('keeps a lost edit that is concurrent with a deletion as a copy', async () => {
    await renamePlaylist(phone, 'Lost');
    await restoreBackup();
    await deletePlaylist(laptop);

    await syncBoth();

    expect(laptop.listPlaylists()).toMatchObject([
      { title: 'Lost', conflictOfId: playlist.id },
    ]);
  });

  it('keeps a lost edit whose recovery the server rejects', async () => {
    await renamePlaylist(phone, 'Lost');
    await restoreBackup();
    vi.spyOn(phone.app.syncApi, 'recoverPlaylist').mockRejectedValue(
      new ApiError('quota_exceeded', 'Full'),
    );

    await phone.syncReliably();

    expect(listTitles(phone)).toContain('Lost');
  });

  it('rejects a request that was sent before the restore', async () => {
    const { sync } = phone.app.client;
    const { epoch } = await sync.getVersions();
    await restoreBackup();

    await expect(
      sync.putPlaylist({ ...createPutRequest(), epoch }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('a share link', () => {
  it('keeps working when its playlist gets back a lost edit', async () => {
    await renamePlaylist(phone, 'Lost');
    await restoreBackup();

    await syncBoth();

    expect(await getLinkStatus()).toBe(200);
  });

  it('stays revoked, also after an edit on another device', async () => {
    await phone.app.client.share.revokeLink(playlist.id);
    phone.app.shelf.getState().setShareId(playlist.id, null);
    await restoreBackup();
    await renamePlaylist(laptop, 'Laptop');

    await syncBoth();

    expect(await getLinkStatus()).toBe(404);
  });

  it('is never taken from a client', async () => {
    const { sync } = phone.app.client;
    const { epoch } = await sync.getVersions();
    const other = createPlaylist({ shareId: 'chosen', revision: 1 });

    await sync.recoverPlaylist({
      epoch,
      id: other.id,
      vector: {},
      playlist: other,
    });

    expect(await getLinkStatus('chosen')).toBe(404);
  });
});

describe('a record', () => {
  it('merges a lost field with a field that was edited after the restore', async () => {
    await updateProfile(phone, { heightCm: 180, displayName: 'Lost' });
    await restoreBackup();
    await updateProfile(laptop, { displayName: 'Laptop' });

    await syncBoth();

    expect(laptop.getVisibleState().profile).toMatchObject({
      heightCm: 180,
      displayName: 'Laptop',
    });
  });

  it('returns when it was created after the backup', async () => {
    phone.app.rides.getState().saveItem(createRideRecord());
    await phone.syncReliably();
    await restoreBackup();

    await syncBoth();

    expect(laptop.getVisibleState().rides).toHaveLength(2);
  });

  it('stays deleted', async () => {
    phone.app.rides.getState().deleteItem(ride.id);
    await phone.syncReliably();
    await restoreBackup();

    await syncBoth();

    expect(laptop.getVisibleState().rides).toEqual([]);
  });
});

it('writes nothing when the epoch changes without a loss', async () => {
  const { sync } = phone.app.client;
  const expectedChanges = await sync.getChanges(null);
  await restoreBackup();

  await syncBoth();

  expect(await sync.getChanges(null)).toEqual(expectedChanges);
});

describe('an account that the backup lacks', () => {
  let email: string;

  beforeEach(async () => {
    ({ email } = phone.app.session.getState().user!);
    await restoreBackup();
    await testServer.database.deleteFrom('refreshTokens').execute();
    await testServer.database.deleteFrom('users').execute();
    await testServer.database.deleteFrom('signUpPeriods').execute();
    await phone.syncReliably();
  });

  async function listRecoveredTitles() {
    const tablet = new SimulatedDevice(testServer);
    for (const device of [phone, tablet]) {
      await device.signIn(email);
      await device.syncReliably();
    }
    return listTitles(tablet);
  }

  it('gets its data at the next sign-in', async () => {
    expect(await listRecoveredTitles()).toEqual(['Original']);
  });

  it('gets its data after a sign-out of the expired session', async () => {
    await phone.app.session.getState().signOut();

    expect(await listRecoveredTitles()).toEqual(['Original']);
  });
});
