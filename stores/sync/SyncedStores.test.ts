import { setSegmentBpm } from '../../domain/ride/terrainBpm';
import { DEFAULT_RUN_SETTINGS } from '../../model/runSettings';
import {
  createRideRecord,
  createSwingMeasureRecord,
} from '../../test/factories/records';
import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
} from '../../test/sync/createDevice';

describe('settings', () => {
  it('merges concurrent edits to different fields', async () => {
    const { phone, tablet } = await createDevicePair();
    phone.profile.getState().updateFields({ heightCm: 180 });
    tablet.profile.getState().updateFields({ units: 'imperial' });

    await phone.syncNow();
    await tablet.syncNow();

    expect(tablet.profile.getState().value).toMatchObject({
      heightCm: 180,
      units: 'imperial',
    });
  });

  it('queues nothing for unchanged fields', async () => {
    const phone = await createSignedInDevice();

    phone.runSettings.getState().updateFields(DEFAULT_RUN_SETTINGS);

    expect(phone.sync.getState().pendingCount).toBe(0);
  });

  it('throws for an invalid field', () => {
    expect(() =>
      createDevice().profile.getState().updateFields({ heightCm: 1 }),
    ).toThrow('heightCm');
  });
});

describe('collections', () => {
  it('lists the newest item first', () => {
    const { rides } = createDevice();
    const items = ['2026-01-01T00:00:00Z', '2026-02-01T00:00:00Z'].map(
      createdAt => createRideRecord({ createdAt }),
    );

    items.forEach(rides.getState().saveItem);

    expect(rides.getState().items).toEqual([items[1], items[0]]);
  });

  it('restores a deleted item once, however often Undo runs', () => {
    const { rides } = createDevice();
    const ride = createRideRecord();
    rides.getState().saveItem(ride);
    const undoDeletion = rides.getState().deleteItem(ride.id);

    undoDeletion();
    const id = undoDeletion();

    expect(rides.getState().items).toEqual([{ ...ride, id }]);
  });

  it('deletes an item on every device', async () => {
    const { phone, tablet } = await createDevicePair();
    const measure = createSwingMeasureRecord();
    phone.swingMeasures.getState().saveItem(measure);
    await phone.syncNow();
    await tablet.syncNow();

    tablet.swingMeasures.getState().deleteItem(measure.id);
    await tablet.syncNow();
    await phone.syncNow();

    expect(phone.swingMeasures.getState().items).toEqual([]);
  });
});

describe('a ride on two devices', () => {
  const ride = createRideRecord({
    segments: [
      { startS: 0, endS: 600, type: 'cruise', bpm: 90 },
      { startS: 600, endS: 900, type: 'climb', bpm: 75 },
    ],
  });

  async function createPairWithRide() {
    const { phone, tablet } = await createDevicePair();
    phone.rides.getState().saveItem(ride);
    await phone.syncNow();
    await tablet.syncNow();
    return { phone, tablet };
  }

  function editSegment({ rides }, index, bpm) {
    const { items, saveItem } = rides.getState();
    saveItem({
      ...items[0],
      segments: setSegmentBpm(items[0].segments, [index], bpm),
    });
  }

  it('keeps concurrent edits of different segments', async () => {
    const { phone, tablet } = await createPairWithRide();
    editSegment(phone, 0, 95);
    editSegment(tablet, 1, 70);

    await phone.syncNow();
    await tablet.syncNow();

    expect(tablet.rides.getState().items).toMatchObject([
      { segments: [{ bpm: 95 }, { bpm: 70 }] },
    ]);
  });

  it('keeps a segment edit that is concurrent with a new finish time', async () => {
    const { phone, tablet } = await createPairWithRide();
    phone.rides.getState().saveItem({ ...ride, finishTimeS: 720 });
    editSegment(tablet, 1, 70);

    await phone.syncNow();
    await tablet.syncNow();

    expect(tablet.rides.getState().items).toMatchObject([
      { finishTimeS: 720, segments: [{ bpm: 90 }, { bpm: 70 }] },
    ]);
  });

  it('replaces edited segments with new ones', async () => {
    const { phone, tablet } = await createPairWithRide();
    editSegment(phone, 0, 95);
    const segments = [{ ...ride.segments[0], endS: 800 }];

    phone.rides.getState().saveItem({ ...ride, segments });
    await phone.syncNow();
    await tablet.syncNow();

    expect(tablet.rides.getState().items).toMatchObject([{ segments }]);
  });

  it('stays deleted after a concurrent edit', async () => {
    const { phone, tablet } = await createPairWithRide();
    phone.rides.getState().deleteItem(ride.id);
    editSegment(tablet, 1, 70);

    await phone.syncNow();
    await tablet.syncNow();

    expect(tablet.rides.getState().items).toEqual([]);
  });
});

describe("a guest's data", () => {
  it('survives a restart', () => {
    const phone = createDevice();

    phone.runSettings.getState().updateFields({ distanceM: 5000 });

    expect(createDevice(phone).runSettings.getState().value.distanceM).toBe(
      5000,
    );
  });

  it('joins the account on sign-in', async () => {
    const phone = createDevice();
    const ride = createRideRecord();
    phone.rides.getState().saveItem(ride);

    await phone.signIn();

    expect((await createSignedInDevice(phone)).rides.getState().items).toEqual([
      ride,
    ]);
  });

  it("does not overwrite the account's fields with defaults", async () => {
    const tablet = await createSignedInDevice();
    tablet.runSettings.getState().updateFields({ heightCm: 180 });
    await tablet.syncNow();
    const phone = createDevice({ serverStore: tablet.serverStore });
    phone.runSettings
      .getState()
      .updateFields({ ...DEFAULT_RUN_SETTINGS, distanceM: 5000 });

    await phone.signIn();

    expect(phone.runSettings.getState().value).toMatchObject({
      heightCm: 180,
      distanceM: 5000,
    });
  });

  const createWorkout = repeatCount => ({
    intervals: { ...DEFAULT_RUN_SETTINGS.intervals, repeatCount },
  });

  it.each([
    ['run', 'runSettings', { goalTimeS: 2700 }, { distanceM: 42_195 }],
    ['workout', 'runSettings', createWorkout(8), createWorkout(2)],
    [
      'default service',
      'profile',
      { defaultExport: 'spotify' },
      { defaultExport: 'youtubeMusic' },
    ],
  ])(
    "does not replace the account's %s",
    async (_description, storeName, accountFields, guestFields) => {
      const tablet = await createSignedInDevice();
      tablet[storeName].getState().updateFields(accountFields);
      await tablet.syncNow();
      const phone = createDevice({ serverStore: tablet.serverStore });
      phone[storeName].getState().updateFields(guestFields);

      await phone.signIn();

      expect(phone[storeName].getState().value).toEqual(
        tablet[storeName].getState().value,
      );
    },
  );

  it("does not replace the account's run when another edit precedes the first sync", async () => {
    const tablet = await createSignedInDevice();
    tablet.runSettings.getState().updateFields({ distanceM: 5000 });
    await tablet.syncNow();
    const phone = createDevice({ serverStore: tablet.serverStore });
    phone.runSettings.getState().updateFields({ distanceM: 42_195 });
    phone.session.subscribe(
      ({ user }) =>
        user && phone.runSettings.getState().updateFields({ heightCm: 180 }),
    );

    await phone.signIn();

    expect(phone.runSettings.getState().value).toMatchObject({
      distanceM: 5000,
      heightCm: 180,
    });
  });

  it('is absent for the next guest after sign-out', async () => {
    const phone = createDevice();
    phone.rides.getState().saveItem(createRideRecord());
    await phone.signIn();

    await phone.session.getState().signOut();

    expect(phone.rides.getState().items).toEqual([]);
  });
});
