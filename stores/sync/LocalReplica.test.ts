import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
  interceptNextResponse,
  type Device,
} from '../../test/sync/createDevice';

function listAccountKeys({ keyValueStore }: Device) {
  return keyValueStore.getAllKeys().filter(key => key.startsWith('account/'));
}

function deleteAccount({ session }: Device) {
  return session.getState().deleteAccount(session.getState().user.id);
}

describe('sign-out', () => {
  it('removes synced data from the device', async () => {
    const { phone } = await createDevicePair();
    phone.profile.getState().updateFields({ heightCm: 180 });
    await phone.syncNow();

    await phone.session.getState().signOut();

    expect(listAccountKeys(phone)).toEqual([]);
    expect(phone.listTitles()).toEqual([]);
  });

  it("keeps a pending edit for the account's next sign-in", async () => {
    const { phone } = await createDevicePair();
    phone.addPlaylist({ title: 'Unsynced' });

    await phone.session.getState().signOut();
    await phone.signIn();

    expect(phone.listTitles()).toEqual(['Original', 'Unsynced']);
  });

  it("gives the next account none of the previous account's edits", async () => {
    const { phone, id } = await createDevicePair();
    phone.renamePlaylist(id, 'Unsynced');
    phone.profile.getState().updateFields({ heightCm: 180 });

    await phone.session.getState().signOut();
    await phone.signIn('other@example.com');

    expect(phone.listTitles()).toEqual([]);
    expect(phone.profile.getState().value.heightCm).toBeNull();
  });
});

describe.each(['putPlaylist', 'putRecord', 'getChanges'] as const)(
  'a late response to %s',
  methodName => {
    async function createEditedDevice() {
      const phone = await createSignedInDevice();
      phone.addPlaylist();
      phone.profile.getState().updateFields({ heightCm: 180 });
      return phone;
    }

    it('writes nothing after sign-out', async () => {
      const phone = await createEditedDevice();
      interceptNextResponse(phone, methodName, async () => {
        await phone.session.getState().signOut();
        phone.keyValueStore.writtenKeys = [];
      });

      await phone.syncNow();

      expect(phone.keyValueStore.writtenKeys).toEqual([]);
    });

    it('leaves no key after account deletion', async () => {
      const phone = await createEditedDevice();
      interceptNextResponse(phone, methodName, () => deleteAccount(phone));

      await phone.syncNow();

      expect(phone.keyValueStore.getAllKeys()).toEqual(['session']);
    });
  },
);

it('erases pending edits when another device has deleted the account', async () => {
  const { phone, tablet, id } = await createDevicePair();
  phone.renamePlaylist(id, 'Unsynced');
  await deleteAccount(tablet);

  await phone.syncNow();

  expect(listAccountKeys(phone)).toEqual([]);
});

describe('an expired session', () => {
  it('gives nothing of a deleted account to a new one with the same email', async () => {
    const { phone, tablet } = await createDevicePair();
    phone.session.setState({ isExpired: true });
    await deleteAccount(tablet);

    await phone.signIn();

    expect(phone.listTitles()).toEqual([]);
  });

  it('accepts edits and does not sync them', async () => {
    const { phone, id } = await createDevicePair();
    phone.session.setState({ isExpired: true });

    phone.renamePlaylist(id, 'Renamed');
    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({
      status: 'signedOut',
      pendingCount: 1,
    });
  });

  it('syncs its edits after the next sign-in', async () => {
    const { phone, id } = await createDevicePair();
    phone.session.setState({ isExpired: true });
    phone.renamePlaylist(id, 'Renamed');

    await phone.signIn();

    expect(phone.getPlaylist(id)).toMatchObject({
      title: 'Renamed',
      syncState: 'synced',
    });
  });

  it('gives none of its edits to another account', async () => {
    const { phone, id } = await createDevicePair();
    phone.session.setState({ isExpired: true });
    phone.renamePlaylist(id, 'Renamed');

    await phone.signIn('other@example.com');

    expect(phone.listTitles()).toEqual([]);
  });
});

describe('two tabs', () => {
  it("shows the other tab's edit", async () => {
    const { phone: firstTab, id } = await createDevicePair();
    const secondTab = createDevice(firstTab);

    firstTab.renamePlaylist(id, 'Renamed');
    firstTab.keyValueStore.emitStorageEvents();

    expect(secondTab.listTitles()).toEqual(['Renamed']);
  });

  it('combines edits to one playlist before any storage event', async () => {
    const { phone: firstTab, id } = await createDevicePair();
    const secondTab = createDevice(firstTab);

    firstTab.renamePlaylist(id, 'Renamed');
    secondTab.shelf
      .getState()
      .updatePlaylist(id, playlist => ({ ...playlist, tracks: [] }));
    await firstTab.syncNow();

    expect(firstTab.listPlaylists()).toMatchObject([
      { title: 'Renamed', tracks: [] },
    ]);
  });

  it('applies an edit once when both tabs send it', async () => {
    const { phone: firstTab, id } = await createDevicePair();
    firstTab.renamePlaylist(id, 'Renamed');
    const secondTab = createDevice(firstTab);

    await Promise.all([firstTab.syncNow(), secondTab.syncNow()]);

    expect(createDevice(firstTab).listPlaylists()).toMatchObject([
      { revision: 2, syncState: 'synced' },
    ]);
  });

  it('discards a page that is older than what the other tab has stored', async () => {
    const { phone: firstTab, tablet, id } = await createDevicePair();
    const secondTab = createDevice(firstTab);
    await tablet.api.share.createLink(id);
    interceptNextResponse(firstTab, 'getChanges', () => {
      secondTab.deletePlaylist(id);
      return secondTab.syncNow();
    });

    await firstTab.syncNow();

    expect(createDevice(firstTab).listTitles()).toEqual([]);
  });
});

it('loads a large Shelf unchanged after a restart', async () => {
  const phone = await createSignedInDevice();
  Array.from({ length: 100 }, () => phone.addPlaylist());

  expect(createDevice(phone).listPlaylists()).toEqual(phone.listPlaylists());
});

describe('an invalid stored playlist', () => {
  async function launchWithInvalidPlaylist() {
    const { phone, id } = await createDevicePair();
    phone.addPlaylist({ title: 'Valid' });
    await phone.syncNow();
    phone.keyValueStore.setString(
      listAccountKeys(phone).find(key => key.endsWith(id)),
      '{"version":1,"val',
    );
    return createDevice(phone);
  }

  it('does not hide the others', async () => {
    expect((await launchWithInvalidPlaylist()).listTitles()).toEqual(['Valid']);
  });

  it('is restored by the next sync', async () => {
    const phone = await launchWithInvalidPlaylist();

    await phone.syncNow();

    expect(phone.listTitles()).toEqual(['Original', 'Valid']);
  });
});
