import { createPlaylist } from '../../test/factories/playlist';
import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
  dropNextResponse,
  interceptNextResponse,
} from '../../test/sync/createDevice';
import { UNDO_TIMEOUT_MS } from './shelfStore';
import { EDIT_DEBOUNCE_MS } from './syncStore';

describe('saving', () => {
  it('marks a playlist that the server has never had as local', async () => {
    const phone = await createSignedInDevice();

    const id = phone.addPlaylist();

    expect(phone.getPlaylist(id).syncState).toBe('local');
  });

  it('marks an edit as pending', async () => {
    const { phone, id } = await createDevicePair();

    phone.renamePlaylist(id, 'Renamed');

    expect(phone.getPlaylist(id).syncState).toBe('pending');
  });

  it('sends a pending edit after a restart', async () => {
    const { phone, tablet, id } = await createDevicePair();
    phone.renamePlaylist(id, 'Renamed');

    await createDevice(phone).syncNow();
    await tablet.syncNow();

    expect(tablet.listTitles()).toEqual(['Renamed']);
  });

  it('requires a user', () => {
    expect(() =>
      createDevice().shelf.getState().savePlaylist(createPlaylist()),
    ).toThrow('requires a session');
  });

  it('keeps the identity of the playlists that an edit does not change', async () => {
    const { phone, id } = await createDevicePair();
    const playlist = phone.getPlaylist(id);

    phone.addPlaylist();

    expect(phone.getPlaylist(id)).toBe(playlist);
  });

  it('writes and uploads only the renamed one of 500 playlists', async () => {
    const phone = await createSignedInDevice();
    const ids = Array.from({ length: 500 }, () =>
      phone.addPlaylist({ tracks: [] }),
    );
    await phone.syncNow();
    const putPlaylist = vi.spyOn(phone.api.sync, 'putPlaylist');
    phone.keyValueStore.writtenKeys = [];

    phone.renamePlaylist(ids[250], 'Renamed');
    await phone.syncNow();

    const writtenNames = phone.keyValueStore.writtenKeys.map(key =>
      key.split('/').at(-1),
    );
    expect(new Set(writtenNames)).toEqual(new Set([ids[250], 'cursor']));
    expect(putPlaylist.mock.calls.map(([{ playlist }]) => playlist.id)).toEqual(
      [ids[250]],
    );
  });
});

describe('retries', () => {
  it('bases an edit made during an upload on its acknowledgement', async () => {
    const { phone, id } = await createDevicePair();
    phone.renamePlaylist(id, 'First');
    interceptNextResponse(phone, 'putPlaylist', () =>
      phone.renamePlaylist(id, 'Second'),
    );

    await phone.syncNow();

    expect(phone.listPlaylists()).toMatchObject([
      { title: 'Second', syncState: 'synced' },
    ]);
  });

  it("keeps another device's edit that follows a dropped response", async () => {
    const { phone, tablet, id } = await createDevicePair();
    phone.renamePlaylist(id, 'First');
    dropNextResponse(phone, 'putPlaylist');
    await phone.syncNow();
    await tablet.syncNow();
    tablet.renamePlaylist(id, 'Tablet');
    await tablet.syncNow();

    phone.renamePlaylist(id, 'Phone');
    await phone.syncNow();

    expect(phone.listTitles()).toEqual(['Phone', 'Tablet']);
  });
});

describe('conflicts', () => {
  async function createConflict() {
    const { phone, tablet, id } = await createDevicePair();
    phone.clock.offsetMs = -60_000;
    phone.renamePlaylist(id, 'Earlier');
    tablet.renamePlaylist(id, 'Later');
    await tablet.syncNow();
    return { phone, id };
  }

  it('marks both versions', async () => {
    const { phone, id } = await createConflict();

    await phone.syncNow();

    expect(phone.listPlaylists()).toMatchObject([
      { id, title: 'Later', syncState: 'conflict' },
      { conflictOfId: id, title: 'Earlier', syncState: 'conflict' },
    ]);
  });

  it('ends when one version is deleted', async () => {
    const { phone, id } = await createConflict();
    await phone.syncNow();

    phone.deletePlaylist(id);

    expect(phone.listPlaylists()).toMatchObject([{ syncState: 'synced' }]);
  });

  it('makes the copy of a deleted playlist an ordinary one on its next edit', async () => {
    const { phone, id } = await createConflict();
    await phone.syncNow();
    phone.deletePlaylist(id);

    phone.renamePlaylist(phone.listPlaylists()[0].id, 'Kept');

    expect(phone.listPlaylists()).toMatchObject([{ conflictOfId: null }]);
  });

  it('keeps one copy of a version that is edited again during its upload', async () => {
    const { phone, id } = await createConflict();
    interceptNextResponse(phone, 'putPlaylist', () =>
      phone.renamePlaylist(id, 'Edited again'),
    );

    await phone.syncNow();

    expect(phone.listTitles()).toEqual(['Edited again', 'Later']);
  });
});

describe('deleting', () => {
  it('reaches other devices after the undo timeout', async () => {
    const { phone, tablet, id } = await createDevicePair();

    phone.deletePlaylist(id);
    await phone.clock.advanceTimers(UNDO_TIMEOUT_MS);
    await phone.clock.advanceTimers(EDIT_DEBOUNCE_MS);
    await tablet.syncNow();

    expect(tablet.listTitles()).toEqual([]);
  });

  it('keeps the id and the share link on undo', async () => {
    const { phone, id } = await createDevicePair();
    const { shareId } = await phone.api.share.createLink(id);
    const undoDeletion = phone.deletePlaylist(id);
    await phone.clock.advanceTimers(UNDO_TIMEOUT_MS - 1);

    undoDeletion();
    await phone.syncNow();

    expect(phone.listPlaylists()).toMatchObject([{ id, shareId }]);
  });

  it('restores a pending edit on undo', async () => {
    const { phone, id } = await createDevicePair();
    phone.renamePlaylist(id, 'Renamed');

    phone.deletePlaylist(id)();

    expect(phone.getPlaylist(id)).toMatchObject({
      title: 'Renamed',
      syncState: 'pending',
    });
  });

  it('restores the playlist on undo after the deletion was sent', async () => {
    const { phone, id } = await createDevicePair();
    const undoDeletion = phone.deletePlaylist(id);
    await phone.syncNow();

    undoDeletion();
    await phone.syncNow();

    expect(phone.listPlaylists()).toMatchObject([
      { title: 'Original', syncState: 'synced' },
    ]);
  });

  it('leaves nothing pending for a playlist that was never uploaded', async () => {
    const phone = await createSignedInDevice();

    phone.deletePlaylist(phone.addPlaylist());
    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({
      status: 'idle',
      pendingCount: 0,
    });
  });
});
