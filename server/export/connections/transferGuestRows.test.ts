import { addAvailableTracks } from '../../../test/server/exportClient';
import { setUpExportServer } from '../../../test/server/setUpExportServer';

const CONNECTED = { service: 'spotify', status: 'connected' };
const GUEST_TOKEN_KEY = 'exportGuestToken';
const server = setUpExportServer();

async function createConnectedGuest() {
  const guest = await server.createGuest();
  await guest.connectService('spotify');
  return guest;
}

function signInOnGuestDevice(user, guest) {
  user.keyValueStore.setString(
    GUEST_TOKEN_KEY,
    guest.keyValueStore.getString(GUEST_TOKEN_KEY),
  );
  return user.listConnections();
}

function listConnectionRows() {
  const { database } = server.getContext();
  return database.selectFrom('exportConnections').selectAll().execute();
}

describe('a guest who signs in', () => {
  it('keeps the connection, in each of concurrent requests', async () => {
    const guest = await createConnectedGuest();
    const user = await server.createUser();

    const lists = await Promise.all([
      signInOnGuestDevice(user, guest),
      user.listConnections(),
    ]);

    expect(lists).toEqual(Array(2).fill(expect.arrayContaining([CONNECTED])));
  });

  it('keeps a job', async () => {
    const guest = await createConnectedGuest();
    const job = await guest.exportTracks(
      'spotify',
      addAvailableTracks(server.catalog, 1),
    );
    const user = await server.createUser();

    await signInOnGuestDevice(user, guest);

    expect(await user.getJob(job.id)).toEqual(job);
  });

  it('leaves no connection for the next signed-out user of the device', async () => {
    const guest = await createConnectedGuest();

    await signInOnGuestDevice(await server.createUser(), guest);

    expect(await guest.listConnections()).not.toContainEqual(CONNECTED);
  });

  it("does not replace the account's own connection", async () => {
    const user = await server.createUser();
    await user.connectService('spotify');
    const expectedRows = await listConnectionRows();

    await signInOnGuestDevice(user, await createConnectedGuest());

    expect(await listConnectionRows()).toEqual(expectedRows);
  });
});
