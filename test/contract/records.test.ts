import { createRecordRequest } from '../factories/mutations';
import { createRideRecord } from '../factories/records';
import { describeApiContract } from './describeApiContract';

describeApiContract(({ signIn }) => {
  describe('putRecord', () => {
    it.each([
      {
        description: 'keeps a later concurrent edit',
        baseRevision: 0,
        expectedHeightCm: 190,
      },
      {
        description: 'replaces a later edit that the device has seen',
        baseRevision: 1,
        expectedHeightCm: 160,
      },
    ])('$description', async ({ baseRevision, expectedHeightCm }) => {
      const { api } = await signIn();
      await api.sync.putRecord(
        createRecordRequest({
          updatedAt: '2026-01-03T00:00:00.000Z',
          value: { heightCm: 190 },
        }),
      );

      const { record } = await api.sync.putRecord(
        createRecordRequest({ baseRevision, value: { heightCm: 160 } }),
      );

      expect(record.value).toEqual({ heightCm: expectedHeightCm });
    });

    it('does not apply a repeated mutation again', async () => {
      const { api } = await signIn();
      const request = createRecordRequest();
      await api.sync.putRecord(request);
      await api.sync.putRecord(
        createRecordRequest({ baseRevision: 1, value: { heightCm: 160 } }),
      );

      expect((await api.sync.putRecord(request)).record.value).toEqual({
        heightCm: 160,
      });
    });

    it('changes the user that sign-in returns', async () => {
      const { api, user } = await signIn();

      await api.sync.putRecord(
        createRecordRequest({ value: { units: 'imperial' } }),
      );

      expect((await signIn(user.email)).user).toEqual({
        ...user,
        units: 'imperial',
      });
    });

    it('ignores fields that are not in the profile', async () => {
      const { api, user } = await signIn();

      await api.sync.putRecord(
        createRecordRequest({ value: { email: 'other@example.com' } }),
      );

      expect((await signIn(user.email)).user).toEqual(user);
    });

    it.each([
      ['a field out of range', { value: { heightCm: 1 } }],
      ['the deletion of the profile', { value: null }],
      [
        'a ride under the id of another',
        { kind: 'ride', id: createRideRecord().id, value: createRideRecord() },
      ],
    ] as const)('rejects %s', async (_description, overrides) => {
      const { api } = await signIn();

      await expect(
        api.sync.putRecord(createRecordRequest(overrides)),
      ).rejects.toMatchObject({ code: 'invalid_request' });
    });

    it('does not restore a deleted ride', async () => {
      const { api } = await signIn();
      const ride = createRideRecord();
      const key = { kind: 'ride', id: ride.id } as const;
      await api.sync.putRecord(createRecordRequest({ ...key, value: null }));

      const { record } = await api.sync.putRecord(
        createRecordRequest({ ...key, value: ride }),
      );

      expect(record.value).toBeNull();
    });
  });
});
