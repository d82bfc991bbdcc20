import {
  createPutRequest,
  createRecordRequest,
} from '../../test/factories/mutations';
import { createPlaylist } from '../../test/factories/playlist';
import { createRideRecord } from '../../test/factories/records';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { createAccount } from '../../test/sync/createAccount';

const testServer = setUpTestServer();

describe('access to playlists, sync and sharing', () => {
  const playlist = createPlaylist({ title: 'Secret playlist' });
  const ride = createRideRecord({ name: 'Secret ride' });
  const rideKey = { kind: 'ride', id: ride.id } as const;
  let owner: Awaited<ReturnType<typeof createAccount>>;
  let shareId: string;

  beforeAll(async () => {
    owner = await createAccount(testServer);
    ({ shareId } = await owner.sharePlaylist(playlist));
    await owner.sendRequest(
      'PUT',
      '/sync/records',
      createRecordRequest({ ...rideKey, value: ride }),
    );
  });

  describe.each([
    ['GET', '/playlists', undefined],
    ['PUT', '/playlists', createPutRequest(playlist, { title: 'Other' })],
    ['DELETE', '/playlists/:id?baseRevision=1', undefined],
    ['POST', '/playlists/:id/share', undefined],
    ['DELETE', '/playlists/:id/share', undefined],
    ['GET', '/sync', undefined],
    ['GET', '/sync/versions', undefined],
    [
      'PUT',
      '/sync/records',
      createRecordRequest({ ...rideKey, value: { ...ride, name: 'Other' } }),
    ],
  ] as const)('%s %s', (method, route, body) => {
    const url = route.replace(':id', playlist.id);

    it('requires an access token', async () => {
      expect(
        (await testServer.server.inject({ method, url, body })).statusCode,
      ).toBe(401);
    });

    it("shows another user nothing of the owner's", async () => {
      const otherUser = await createAccount(testServer);

      const response = await otherUser.sendRequest(method, url, body);

      expect([200, 404]).toContain(response.statusCode);
      expect(response.body).not.toMatch(
        new RegExp(`Secret|${shareId}|${owner.user.id}`),
      );
    });

    it("lets another user change nothing of the owner's", async () => {
      const otherUser = await createAccount(testServer);
      const expectedData = (await owner.sendRequest('GET', '/sync')).json();

      await otherUser.sendRequest(method, url, body);

      expect((await owner.sendRequest('GET', '/sync')).json()).toEqual(
        expectedData,
      );
    });
  });
});

it.each(['changeCounters', 'mutations', 'playlists', 'records'] as const)(
  'empties %s on account deletion',
  async tableName => {
    const { sendRequest, sharePlaylist, user } =
      await createAccount(testServer);
    await sharePlaylist();
    await sendRequest('PUT', '/sync/records', createRecordRequest());

    await sendRequest('DELETE', '/me');

    expect(
      await testServer.database
        .selectFrom(tableName)
        .selectAll()
        .where('userId', '=', user.id)
        .execute(),
    ).toEqual([]);
  },
);
