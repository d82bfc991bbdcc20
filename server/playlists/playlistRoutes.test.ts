import { randomUUID } from 'node:crypto';
import { MAX_PLAYLIST_COUNT, MAX_TRACK_COUNT } from '../../model/playlist';
import {
  MAX_PLAYLIST_BODY_BYTES,
  MAX_RECORD_COUNT,
  SYNC_PAGE_SIZE,
} from '../../model/sync';
import {
  createPutRequest,
  createRecordRequest,
} from '../../test/factories/mutations';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createRideRecord } from '../../test/factories/records';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { createAccount } from '../../test/sync/createAccount';

const testServer = setUpTestServer();

async function createAccountWithPlaylists(playlistCount: number) {
  const account = await createAccount(testServer);
  const playlists = Array.from({ length: playlistCount }, () =>
    createPlaylist({ tracks: [], revision: 1 }),
  );
  await testServer.database
    .insertInto('playlists')
    .values(
      playlists.map(playlist => ({
        userId: account.user.id,
        id: playlist.id,
        content: JSON.stringify(playlist),
        changeNumber: 0,
      })),
    )
    .execute();
  return { ...account, playlists };
}

describe('PUT /playlists', () => {
  it('completes a playlist that has only the required fields', async () => {
    const { sendRequest } = await createAccount(testServer);
    const playlist = {
      id: randomUUID(),
      title: 'Minimal',
      mode: 'tempo',
      targetBpm: 160,
      tuning: {},
      totalS: 200,
      syncState: 'pending',
      updatedAt: '2026-01-01T01:00:00+01:00',
      tracks: [
        {
          songId: randomUUID(),
          title: 'Song',
          artist: 'Artist',
          bpm: 80,
          durationS: 200,
          position: 0,
        },
      ],
    };

    const response = await sendRequest('PUT', '/playlists', {
      ...createPutRequest(),
      playlist,
    });

    expect(response.json().playlist.tracks).toMatchObject([
      { bpm: 80, matchedBpm: 160 },
    ]);
  });

  it.each([
    'Löpning 🏃 走る',
    'Null \u0000 character',
    'Half an emoji \ud83c',
    "'; DROP TABLE playlists; --",
  ])('stores the title %j unchanged', async title => {
    const { sharePlaylist } = await createAccount(testServer);

    expect((await sharePlaylist(createPlaylist({ title }))).title).toBe(title);
  });

  it('applies simultaneous repeats of a mutation once', async () => {
    const { sendRequest } = await createAccount(testServer);
    const request = createPutRequest();

    await Promise.all(
      Array.from({ length: 8 }, () =>
        sendRequest('PUT', '/playlists', request),
      ),
    );

    expect((await sendRequest('GET', '/sync')).json().playlists).toMatchObject([
      { revision: 1 },
    ]);
  });

  it('keeps every one of several simultaneous edits', async () => {
    const { sendRequest, sharePlaylist } = await createAccount(testServer);
    const playlist = await sharePlaylist();
    const titles = [...'ABCDEFGH'];

    await Promise.all(
      titles.map(title =>
        sendRequest('PUT', '/playlists', createPutRequest(playlist, { title })),
      ),
    );

    const { playlists } = (await sendRequest('GET', '/sync')).json();
    expect(playlists.map(({ title }) => title).sort()).toEqual(titles);
  });
});

it('pages GET /playlists', async () => {
  const { sendRequest, playlists } = await createAccountWithPlaylists(
    SYNC_PAGE_SIZE + 1,
  );

  const firstPage = (await sendRequest('GET', '/playlists')).json();
  const lastPage = (
    await sendRequest('GET', `/playlists?cursor=${firstPage.cursor}`)
  ).json();

  expect(
    [...firstPage.playlists, ...lastPage.playlists].map(({ id }) => id),
  ).toEqual(playlists.map(({ id }) => id).sort());
  expect(lastPage).toMatchObject({ cursor: null, hasMore: false });
});

it('reads a playlist that was stored before a field existed', async () => {
  const { sendRequest, user, playlists } = await createAccountWithPlaylists(1);
  await testServer.database
    .updateTable('playlists')
    .set({
      content: JSON.stringify({ ...playlists[0], shortfallS: undefined }),
    })
    .where('userId', '=', user.id)
    .execute();

  const response = await sendRequest('GET', '/playlists');

  expect(response.json().playlists).toEqual(playlists);
});

describe('limits', () => {
  it.each(['/playlists', '/sync'])(
    'ends a page of GET %s at its size limit',
    async url => {
      const { sendRequest } = await createAccount(testServer);
      const track = createTrack({
        title: 'x'.repeat(500),
        artist: 'x'.repeat(500),
      });
      const tracks = Array(MAX_TRACK_COUNT).fill(track);
      for (const playlist of [
        createPlaylist({ tracks }),
        createPlaylist({ tracks }),
      ]) {
        await sendRequest('PUT', '/playlists', createPutRequest(playlist));
      }

      const { playlists, hasMore } = (await sendRequest('GET', url)).json();

      expect([playlists.length, hasMore]).toEqual([1, true]);
    },
  );

  it('rejects a playlist beyond the account limit', async () => {
    const { sendRequest } =
      await createAccountWithPlaylists(MAX_PLAYLIST_COUNT);

    const response = await sendRequest('PUT', '/playlists', createPutRequest());

    expect(response.json()).toEqual({
      code: 'quota_exceeded',
      message:
        'An account holds up to 1,000 playlists. Delete one to make room.',
    });
  });

  it('accepts an edit at the account limit', async () => {
    const { sendRequest, playlists } =
      await createAccountWithPlaylists(MAX_PLAYLIST_COUNT);

    expect(
      (await sendRequest('PUT', '/playlists', createPutRequest(playlists[0])))
        .statusCode,
    ).toBe(200);
  });

  it('does not count deleted playlists', async () => {
    const { sendRequest, playlists } =
      await createAccountWithPlaylists(MAX_PLAYLIST_COUNT);

    await sendRequest('DELETE', `/playlists/${playlists[0].id}?baseRevision=1`);

    expect(
      (await sendRequest('PUT', '/playlists', createPutRequest())).statusCode,
    ).toBe(200);
  });

  it('names the size limit of a playlist', async () => {
    const { sendRequest } = await createAccount(testServer);

    const response = await sendRequest('PUT', '/playlists', {
      padding: 'x'.repeat(MAX_PLAYLIST_BODY_BYTES),
    });

    expect(response.json()).toEqual({
      code: 'payload_too_large',
      message: 'This playlist is over 2 MB. Remove some songs to sync it.',
    });
  });

  it('rejects a ride beyond the account limit', async () => {
    const { sendRequest, user } = await createAccount(testServer);
    const row = {
      userId: user.id,
      kind: 'ride',
      revision: 1,
      value: '{}',
      fieldVersions: '{}',
      changeNumber: 0,
    } as const;
    await testServer.database
      .insertInto('records')
      .values(
        Array.from({ length: MAX_RECORD_COUNT }, () => ({
          ...row,
          id: randomUUID(),
        })),
      )
      .execute();
    const ride = createRideRecord();

    const response = await sendRequest(
      'PUT',
      '/sync/records',
      createRecordRequest({ kind: 'ride', id: ride.id, value: ride }),
    );

    expect(response.json().message).toContain('up to 1,000 rides');
  });
});
