import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { startFakeStreaming } from '../../dev/export/startFakeStreaming';
import { HttpApiClient } from '../../services/api/HttpApiClient';
import { HttpTransport } from '../../services/api/HttpTransport';
import { createHttpExportService } from '../../services/httpExportService';
import { postAudio } from '../audio/postAudio';
import { createMusicWav } from '../audio/synthesizeMusic';
import { createRequest } from '../factories/generation';
import { SimulatedDevice } from '../sync/SimulatedDevice';
import { loadDeviceStorage } from './releaseFixtures';
import { startUpgradedServer } from './startUpgradedServer';

const EMAIL = 'runner@example.com';
const SPOTIFY_JOB_ID = 'fbfc4ade-bbea-4716-b62e-62429fca212e';

let testServer: Awaited<ReturnType<typeof startUpgradedServer>>;
let upgradedPhone: SimulatedDevice;
let newLaptop: SimulatedDevice;

beforeAll(async () => {
  const streaming = await startFakeStreaming('https://instep.test', {});
  testServer = await startUpgradedServer({
    exportProviders: streaming.providers,
  });
  upgradedPhone = new SimulatedDevice(
    testServer,
    loadDeviceStorage('signedInDevice'),
  );
  await upgradedPhone.syncReliably();
  newLaptop = new SimulatedDevice(testServer);
  await newLaptop.signIn(EMAIL);
  await newLaptop.syncReliably();
  return async () => {
    await testServer.stop();
    await streaming.stop();
  };
});

function createClients(name: 'signedInDevice' | 'guestDevice') {
  const { keyValueStore, tokenStore } = loadDeviceStorage(name);
  const transport = new HttpTransport(testServer.url, tokenStore);
  if (tokenStore.tokens) {
    transport.tokenManager.resumeSession(tokenStore.tokens.userId);
  }
  return {
    api: new HttpApiClient(transport),
    exportService: createHttpExportService(transport, keyValueStore),
  };
}

function getPlaylist(title: string) {
  return newLaptop.listPlaylists().find(playlist => playlist.title === title)!;
}

describe('sync', () => {
  it('stores each pending edit once, beside the stored playlists', () => {
    const titles = newLaptop.listPlaylists().map(({ title }) => title);

    expect(titles.sort()).toEqual([
      'Conflict, earlier edit',
      'Conflict, later edit',
      'Created offline',
      'Golf',
      'Intervals',
      'Ride',
      'Run, sent without a response',
      'Shaped, renamed offline',
      'Steady',
      'With an upload',
    ]);
  });

  it('shows the same data on the upgraded device and on a new one', () => {
    expect(upgradedPhone.getVisibleState()).toEqual(
      newLaptop.getVisibleState(),
    );
  });

  it('keeps the profile and the run settings', () => {
    expect(newLaptop.getVisibleState()).toMatchObject({
      profile: { units: 'imperial', heightCm: 182, defaultExport: 'spotify' },
      runSettings: { distanceM: 42_195, intervals: { repeatCount: 2 } },
    });
  });

  it('keeps the ride and its edited section', () => {
    expect(newLaptop.getVisibleState().rides).toMatchObject([
      { segments: [{ bpm: 90 }, { bpm: 82 }, { bpm: 90 }] },
    ]);
  });

  it('keeps the swing measure', () => {
    expect(newLaptop.getVisibleState().swingMeasures).toMatchObject([
      { method: 'phone', bpm: 112 },
    ]);
  });

  it('keeps the share link', async () => {
    const { api } = createClients('guestDevice');

    expect(
      await api.share.getSharedPlaylist(getPlaylist('Steady').shareId!),
    ).toMatchObject({ title: 'Steady', tracks: { length: 3 } });
  });
});

describe('the catalogue', () => {
  it('is searchable', async () => {
    const { api } = createClients('guestDevice');

    const [song] = await api.catalog.searchSongs('first light kite');

    expect(song).toMatchObject({ id: DEV_SONGS[0].id, title: 'First Light' });
  });

  it('fills a playlist with a stored tuning', async () => {
    const { api } = createClients('guestDevice');
    const { targetBpm, durationS, tuning } = getPlaylist('Created offline');

    const { shortfallS } = await api.generation.generatePlaylist(
      createRequest({ targetBpm, durationS, tuning }),
    );

    expect(shortfallS).toBe(0);
  });
});

describe('the upload', () => {
  it('is listed', async () => {
    const { api } = createClients('signedInDevice');

    expect((await api.uploads.listUploads()).uploads).toMatchObject([
      { song: { title: 'Demo', bpm: expect.closeTo(120, 0) } },
    ]);
  });

  it('plays from its playlist', async () => {
    const { headers } = await testServer.signIn(EMAIL);
    const url = getPlaylist('With an upload').tracks[0].audioUrl!;

    const response = await testServer.server.inject({ url, headers });

    expect(response.headers['content-type']).toBe('audio/mpeg');
  });

  it('is identified by its stored fingerprint', async () => {
    const { headers } = await testServer.signIn(EMAIL);

    const response = await postAudio(
      `${testServer.url}/bpm/identify`,
      createMusicWav({ durationS: 8 }),
      { headers },
    );

    expect(await response.json()).toMatchObject({ song: { title: 'Demo' } });
  });
});

describe('export', () => {
  it.each([
    ['signedInDevice', 'spotify'],
    ['guestDevice', 'appleMusic'],
  ] as const)('keeps the connection of %s to %s', async (name, service) => {
    const { exportService } = createClients(name);

    expect(await exportService.listConnections()).toContainEqual(
      expect.objectContaining({ service, status: 'connected' }),
    );
  });

  it('keeps the result of a job', async () => {
    const { exportService } = createClients('signedInDevice');

    expect(await exportService.getJob(SPOTIFY_JOB_ID)).toMatchObject({
      status: 'completed',
      addedCount: 2,
    });
  });
});
