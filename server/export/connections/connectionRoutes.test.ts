import { decodeJwt } from 'jose';
import { streamingServiceSchema } from '../../../model/streamingService';
import { createExportTrack } from '../../../test/server/exportClient';
import { setUpExportServer } from '../../../test/server/setUpExportServer';
import { NOW } from '../../database/timestamps';
import { deleteExpiredRows } from '../../database/rowExpiry';

const CONNECTED = { service: 'spotify', status: 'connected' };
const server = setUpExportServer();

function listRows(table: 'exportConnections' | 'exportJobs' | 'exportOwners') {
  return server.getContext().database.selectFrom(table).selectAll().execute();
}

function expireGuests() {
  return server
    .getContext()
    .database.updateTable('exportOwners')
    .set({ expiresAt: NOW })
    .execute();
}

describe.each(streamingServiceSchema.options)('connecting %s', service => {
  it('connects only that service', async () => {
    const user = await server.createUser();

    await user.connectService(service);

    const connections = await user.listConnections();
    expect(
      connections.filter(({ status }) => status === 'connected'),
    ).toMatchObject([{ service }]);
  });

  it('stores no readable token', async () => {
    await (await server.createUser()).connectService(service);

    const storedText = JSON.stringify(await listRows('exportConnections'));
    const { accessTokens, refreshTokens } = server.services[service];
    expect(storedText).not.toMatch(
      new RegExp([...accessTokens, ...refreshTokens].join('|')),
    );
  });

  it('returns an error to the app when access is denied', async () => {
    const user = await server.createUser();
    const { authorizationUrl } = await user.startConnection(service, 'app');

    expect(
      await user.submitConsentPage(service, authorizationUrl, 'Deny'),
    ).toBe('app.instep://authorized?error=refused');
  });
});

describe('a one-time code', () => {
  it('is rejected without its verifier', async () => {
    const { code } = await (
      await server.createUser()
    ).authorizeService('spotify');
    const otherUser = await server.createUser();
    const { verifier } = await otherUser.startConnection('spotify', 'web');

    await expect(
      otherUser.redeemConnection('spotify', { code, verifier }),
    ).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  it('is rejected for another service', async () => {
    const user = await server.createUser();
    const redemption = await user.authorizeService('spotify');

    await expect(
      user.redeemConnection('youtubeMusic', redemption),
    ).rejects.toMatchObject({ code: 'invalid_code' });
  });
});

describe.each(['createUser', 'createGuest'] as const)(
  'a connection of a client from %s',
  createClient => {
    it('is not listed for another client', async () => {
      await (await server[createClient]()).connectService('spotify');
      const other = await server[createClient]();
      await other.connectService('appleMusic');

      expect(await other.listConnections()).not.toContainEqual(CONNECTED);
    });

    it('cannot be used by another client', async () => {
      await (await server[createClient]()).connectService('spotify');
      const other = await server[createClient]();

      await expect(
        other.exportTracks('spotify', [createExportTrack()]),
      ).rejects.toMatchObject({ code: 'not_connected' });
    });

    it('cannot be removed by another client', async () => {
      const owner = await server[createClient]();
      const other = await server[createClient]();
      await owner.connectService('spotify');
      await other.connectService('spotify');

      await other.removeConnection('spotify');

      expect(await owner.listConnections()).toContainEqual(CONNECTED);
    });
  },
);

describe('a guest', () => {
  it('keeps the first connection after making a second', async () => {
    const guest = await server.createGuest();
    await guest.connectService('spotify');

    await guest.connectService('appleMusic');

    expect(await guest.listConnections()).toContainEqual(CONNECTED);
  });

  it('cannot choose the guest token', async () => {
    const guest = await server.createGuest();
    guest.keyValueStore.setString('exportGuestToken', 'chosen');

    await guest.connectService('spotify');

    expect(guest.keyValueStore.getString('exportGuestToken')).toHaveLength(43);
  });

  it('loses access when the guest token expires', async () => {
    const guest = await server.createGuest();
    await guest.connectService('spotify');

    await expireGuests();

    expect(await guest.listConnections()).not.toContainEqual(CONNECTED);
  });

  it('has the tokens deleted after expiry', async () => {
    await (await server.createGuest()).connectService('spotify');
    await expireGuests();

    await deleteExpiredRows(server.getContext().database);

    expect(await listRows('exportConnections')).toEqual([]);
  });
});

describe.each(['/export/connections/youtubeMusic', '/me'])('DELETE %s', url => {
  it('revokes the grant', async () => {
    const user = await server.createUser();
    await user.connectService('youtubeMusic');

    await user.transport.sendRequest({ method: 'DELETE', url });

    expect(server.services.youtubeMusic.refreshTokens.size).toBe(0);
  });

  it('deletes the tokens and jobs even when the revocation fails', async () => {
    const user = await server.createUser();
    await user.connectService('youtubeMusic');
    await user.exportTracks('youtubeMusic', [createExportTrack()]);
    server.services.youtubeMusic.refreshTokens.clear();

    await user.transport.sendRequest({ method: 'DELETE', url });

    expect(await listRows('exportConnections')).toEqual([]);
    expect(await listRows('exportJobs')).toEqual([]);
  });
});

describe('the MusicKit page', () => {
  it('has a developer token that is valid only on this origin', async () => {
    const page = await (await fetch(`${server.url}/export/music-kit`)).text();

    const [, token] = /data-developer-token="([^"]+)"/.exec(page)!;
    expect(decodeJwt(token).origin).toEqual([server.url]);
  });

  it('sends its origin as the referrer', async () => {
    const { headers } = await fetch(`${server.url}/export/music-kit`);

    expect(headers.get('referrer-policy')).toBe(
      'strict-origin-when-cross-origin',
    );
  });
});
