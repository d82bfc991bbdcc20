import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createUuid } from '../../domain/createUuid';
import { DEFAULT_RUN_SETTINGS } from '../../model/runSettings';
import { DEFAULT_PROFILE } from '../../model/user';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createRideRecord } from '../../test/factories/records';
import { SimulatedDevice } from '../../test/sync/SimulatedDevice';

const SPRINT = { startS: 0, endS: 600, type: 'sprint', gradePct: 0, bpm: 110 };
const USER = {
  ...DEFAULT_PROFILE,
  id: createUuid(),
  email: 'runner@example.com',
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** Signs in to a server that returns the given JSON, and that records and fails every write. */
async function syncWithNewerServer({
  user = {},
  playlists = [],
  records = [],
}) {
  const bodyByPath = {
    '/auth/code': {},
    '/auth/verify': {
      accessToken: 'a',
      refreshToken: 'r',
      user: { ...USER, ...user },
    },
    '/sync/versions': { epoch: 'first', playlists: {}, records: {} },
    '/sync': {
      playlistVectors: Object.fromEntries(playlists.map(({ id }) => [id, {}])),
      playlists,
      deletedPlaylistIds: [],
      records: records.map(record => ({
        id: 'current',
        revision: 1,
        vector: {},
        ...record,
      })),
      cursor: '1',
      hasMore: false,
    },
  };
  const writes = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'PUT') {
      writes.push(await json(request));
      response.statusCode = 503;
    }
    response.end(JSON.stringify(bodyByPath[request.url.split('?')[0]]));
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => server[Symbol.asyncDispose]());

  const device = new SimulatedDevice({
    url: `http://127.0.0.1:${server.address().port}`,
    mailer: { getLatestCode: () => '123456' },
  });
  await device.signIn(USER.email);
  await device.syncReliably();
  return {
    ...device.app,
    device,
    async sendEdit() {
      await device.syncReliably();
      return writes[0];
    },
  };
}

describe('reading', () => {
  it('signs in with an unknown defaultExport', async () => {
    const { profile } = await syncWithNewerServer({
      user: { defaultExport: 'tidal', heightCm: 180 },
    });

    expect(profile.getState().value).toMatchObject({
      defaultExport: null,
      heightCm: 180,
    });
  });

  it('completes a sync that has an unknown record kind', async () => {
    const { sync } = await syncWithNewerServer({
      records: [{ kind: 'swim', id: 'pool', value: {} }],
    });

    expect(sync.getState().status).toBe('idle');
  });

  it('hides only the playlist with an unknown mode', async () => {
    const { device } = await syncWithNewerServer({
      playlists: [
        { ...createPlaylist(), mode: 'swim' },
        createPlaylist({ title: 'Known' }),
      ],
    });

    expect(device.listPlaylists()).toMatchObject([{ title: 'Known' }]);
  });

  it('keeps that playlist in storage for a later release', async () => {
    const { device } = await syncWithNewerServer({
      playlists: [{ ...createPlaylist(), mode: 'swim' }],
    });

    device.restartApp();

    expect(device.app.shelf.getState().unsupportedCount).toBe(1);
  });

  it('shows a segment of an unknown type at its own tempo', async () => {
    const { device } = await syncWithNewerServer({
      playlists: [{ ...createPlaylist({ mode: 'ride' }), segments: [SPRINT] }],
    });

    expect(device.listPlaylists()[0].segments).toEqual([
      { ...SPRINT, type: 'cruise' },
    ]);
  });

  it('keeps the distance of a run with an unknown source', async () => {
    const { runSettings } = await syncWithNewerServer({
      records: [
        { kind: 'runSettings', value: { distanceM: 42_195, source: 'watch' } },
      ],
    });

    expect(runSettings.getState().value.distanceM).toBe(42_195);
  });

  it('ignores only the rating with an unknown verdict', async () => {
    const rating = {
      name: 'Artist',
      verdict: 'liked',
      ratedAt: USER.createdAt,
    };

    const { artistRatings } = await syncWithNewerServer({
      records: [
        {
          kind: 'artistRatings',
          value: { first: rating, second: { ...rating, verdict: 'muted' } },
        },
      ],
    });

    expect(artistRatings.getState().ratings).toEqual({
      first: rating,
      second: null,
    });
  });
});

describe('writing', () => {
  async function editPlaylist(fields, edit) {
    const playlist = { ...createPlaylist(), ...fields };
    const { shelf, sendEdit } = await syncWithNewerServer({
      playlists: [playlist],
    });
    shelf
      .getState()
      .updatePlaylist(playlist.id, known => ({ ...known, ...edit(known) }));
    return (await sendEdit()).playlist;
  }

  it('preserves an unknown field of an edited tuning', async () => {
    const { tuning } = await editPlaylist(
      { tuning: { mood: 'calm' } },
      known => ({
        tuning: { ...known.tuning, toleranceBpm: 5 },
      }),
    );

    expect(tuning).toMatchObject({ mood: 'calm', toleranceBpm: 5 });
  });

  it('keeps an unknown field with its track after a reorder', async () => {
    const { tracks } = await editPlaylist(
      { tracks: ['A', 'B'].map(key => ({ ...createTrack(), key })) },
      known => ({ tracks: known.tracks.toReversed() }),
    );

    expect(tracks).toMatchObject([{ key: 'B' }, { key: 'A' }]);
  });

  it('preserves a track that it cannot show when the others are removed', async () => {
    const episode = { episodeId: 7 };

    const { tracks } = await editPlaylist(
      { tracks: [createTrack(), episode] },
      () => ({ tracks: [] }),
    );

    expect(tracks).toEqual([episode]);
  });

  it('preserves the unknown type of an edited segment', async () => {
    const { segments } = await editPlaylist({ segments: [SPRINT] }, known => ({
      segments: [{ ...known.segments[0], bpm: 115 }],
    }));

    expect(segments).toEqual([{ ...SPRINT, bpm: 115 }]);
  });

  it('preserves the unknown values of edited run settings', async () => {
    const { intervals } = DEFAULT_RUN_SETTINGS;
    const { runSettings, sendEdit } = await syncWithNewerServer({
      records: [
        {
          kind: 'runSettings',
          value: { source: 'watch', intervals: { ...intervals, setCount: 2 } },
        },
      ],
    });

    runSettings.getState().updateFields({
      goalTimeS: 2700,
      intervals: { ...intervals, repeatCount: 3 },
    });

    expect((await sendEdit()).value).toMatchObject({
      source: 'watch',
      intervals: { setCount: 2, repeatCount: 3 },
    });
  });

  it('replaces an unknown value that the user changes', async () => {
    const { profile, sendEdit } = await syncWithNewerServer({
      records: [{ kind: 'profile', value: { defaultExport: 'tidal' } }],
    });

    profile.getState().updateFields({ defaultExport: 'spotify' });

    expect((await sendEdit()).value).toEqual({ defaultExport: 'spotify' });
  });

  it('sends only the tempo of an edited ride segment of an unknown type', async () => {
    const ride = { ...createRideRecord(), segments: [SPRINT] };
    const { rides, sendEdit } = await syncWithNewerServer({
      records: [{ kind: 'ride', id: ride.id, value: ride }],
    });
    const [known] = rides.getState().items;

    rides
      .getState()
      .saveItem({ ...known, segments: [{ ...known.segments[0], bpm: 115 }] });

    expect((await sendEdit()).value).toEqual({
      id: ride.id,
      'segmentBpm/0': 115,
    });
  });
});
