import { setUpTestServer } from '../../test/server/setUpTestServer';
import { saveSongs } from '../catalog/saveSongs';

const testServer = setUpTestServer();

it("POST /songs/match does not find a user's private song", async () => {
  const { user } = await testServer.signIn();
  const name = { title: 'Basement Sketch', artist: 'Homemade' };
  await saveSongs(testServer.database, [
    { ...name, source: 'upload', ownerId: user.id, bpm: 120, durationS: 200 },
  ]);

  const response = await testServer.server.inject({
    method: 'POST',
    url: '/songs/match',
    body: { songs: [name] },
  });

  expect(response.json().matches).toEqual([{ song: null, artist: null }]);
});
