import { ApiError } from '../../model/errors';
import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
} from '../../test/sync/createDevice';
import { STORAGE_FULL_MESSAGE } from './StorageFullError';
import { EDIT_DEBOUNCE_MS } from './syncStore';

describe('triggers', () => {
  it('uploads a burst of edits once', async () => {
    const { phone, id } = await createDevicePair();
    const putPlaylist = vi.spyOn(phone.api.sync, 'putPlaylist');

    phone.renamePlaylist(id, 'First');
    phone.renamePlaylist(id, 'Second');
    await phone.clock.advanceTimers(EDIT_DEBOUNCE_MS);

    expect(putPlaylist.mock.calls).toMatchObject([
      [{ playlist: { title: 'Second' } }],
    ]);
  });

  it('keeps an edit pending while offline', async () => {
    const { phone, id } = await createDevicePair();
    phone.networkMonitor.setOnline(false);

    phone.renamePlaylist(id, 'Renamed');
    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({
      status: 'offline',
      pendingCount: 1,
    });
  });

  it('syncs on reconnect', async () => {
    const { phone, id } = await createDevicePair();
    phone.networkMonitor.setOnline(false);
    phone.renamePlaylist(id, 'Renamed');

    phone.networkMonitor.setOnline(true);
    await phone.clock.advanceTimers(0);

    expect(phone.sync.getState()).toMatchObject({
      status: 'idle',
      pendingCount: 0,
    });
  });

  it('fetches changes on foreground', async () => {
    const { phone, tablet, id } = await createDevicePair();
    tablet.renamePlaylist(id, 'Renamed');
    await tablet.syncNow();

    phone.foregroundMonitor.emit(true);
    await phone.clock.advanceTimers(0);

    expect(phone.listTitles()).toEqual(['Renamed']);
  });

  it('uploads at once on leaving the foreground', async () => {
    const { phone, id } = await createDevicePair();
    phone.renamePlaylist(id, 'Renamed');

    phone.foregroundMonitor.emit(false);
    await phone.clock.advanceTimers(0);

    expect(phone.sync.getState().pendingCount).toBe(0);
  });

  it('sends nothing while signed out', async () => {
    const phone = createDevice();
    const getChanges = vi.spyOn(phone.api.sync, 'getChanges');

    await phone.syncNow();

    expect(getChanges).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  async function listRetryTimesS(error: ApiError) {
    const phone = await createSignedInDevice();
    const random = vi.spyOn(Math, 'random').mockReturnValue(0);
    const getChanges = vi
      .spyOn(phone.api.sync, 'getChanges')
      .mockRejectedValue(error);
    await phone.syncNow();
    const timesS = [];
    for (let timeS = 1; timeS <= 60; timeS += 1) {
      getChanges.mockClear();
      await phone.clock.advanceTimers(1000);
      timesS.push(...getChanges.mock.calls.map(() => timeS));
    }
    random.mockRestore();
    return timesS;
  }

  it('doubles the delay between retries', async () => {
    expect(
      await listRetryTimesS(new ApiError('network_unavailable', '')),
    ).toEqual([2, 6, 14, 30]);
  });

  it('waits for Retry-After', async () => {
    expect(await listRetryTimesS(new ApiError('rate_limited', '', 45))).toEqual(
      [45],
    );
  });

  it('keeps a rejected edit, with the reason', async () => {
    const { phone, id } = await createDevicePair();
    vi.spyOn(phone.api.sync, 'putPlaylist').mockRejectedValue(
      new ApiError('payload_too_large', 'Too large.'),
    );

    phone.renamePlaylist(id, 'Renamed');
    await phone.syncNow();

    expect(createDevice(phone).getPlaylist(id)).toMatchObject({
      title: 'Renamed',
      rejectionMessage: 'Too large.',
    });
  });

  it.each(['invalid_request', 'internal_error'] as const)(
    'sends the other edits after %s',
    async code => {
      const phone = await createSignedInDevice();
      vi.spyOn(phone.api.sync, 'putPlaylist').mockRejectedValueOnce(
        new ApiError(code, ''),
      );
      phone.addPlaylist();
      phone.addPlaylist();

      await phone.syncNow();

      expect(phone.listPlaylists()).toMatchObject([
        { syncState: 'local' },
        { syncState: 'synced' },
      ]);
    },
  );

  it('reports why a record was rejected', async () => {
    const phone = await createSignedInDevice();
    vi.spyOn(phone.api.sync, 'putRecord').mockRejectedValue(
      new ApiError('quota_exceeded', 'Full.'),
    );

    phone.profile.getState().updateFields({ heightCm: 180 });
    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({
      error: { message: 'Full.' },
      pendingCount: 1,
    });
  });

  it('sends a rejected edit again in the next sync', async () => {
    const phone = await createSignedInDevice();
    vi.spyOn(phone.api.sync, 'putPlaylist').mockRejectedValueOnce(
      new ApiError('quota_exceeded', 'Full.'),
    );
    const id = phone.addPlaylist();
    await phone.syncNow();

    await phone.syncNow();

    expect(phone.getPlaylist(id)).toMatchObject({
      syncState: 'synced',
      rejectionMessage: null,
    });
  });
});

describe('a full storage', () => {
  it('rejects an edit', async () => {
    const { phone, id } = await createDevicePair();
    phone.keyValueStore.isFull = true;

    expect(phone.renamePlaylist(id, 'Renamed')).toBe(false);
    expect(phone.listTitles()).toEqual(['Original']);
  });

  it('counts a rejected edit as a storage failure', async () => {
    const { phone, id } = await createDevicePair();
    phone.keyValueStore.isFull = true;

    phone.renamePlaylist(id, 'Renamed');

    expect(phone.sync.getState().storageFailureCount).toBe(1);
  });

  async function failDownload() {
    const { phone, tablet, id } = await createDevicePair();
    tablet.renamePlaylist(id, 'Renamed');
    await tablet.syncNow();
    phone.keyValueStore.isFull = true;
    await phone.syncNow();
    return phone;
  }

  it('fails a download with its own message', async () => {
    expect((await failDownload()).sync.getState()).toMatchObject({
      status: 'failed',
      error: { message: STORAGE_FULL_MESSAGE },
    });
  });

  it('skips no change once there is space', async () => {
    const phone = await failDownload();

    phone.keyValueStore.isFull = false;
    await phone.syncNow();

    expect(phone.listTitles()).toEqual(['Renamed']);
  });
});
