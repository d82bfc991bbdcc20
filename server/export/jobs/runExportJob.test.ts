import { APPLE_MUSIC_ERRORS } from '../../../dev/export/fakeAppleMusic';
import { FakeError } from '../../../dev/export/FakeService';
import { SPOTIFY_ERRORS } from '../../../dev/export/fakeSpotify';
import { YOUTUBE_ERRORS } from '../../../dev/export/fakeYoutube';
import { streamingServiceSchema } from '../../../model/streamingService';
import { arrangeExportJob } from '../../../test/server/arrangeExportJob';
import { setUpExportServer } from '../../../test/server/setUpExportServer';
import { PROVIDER_TIMEOUT_S } from '../providers/createJsonClient';
import { MAX_ERROR_COUNT } from './handleStepError';

const server = setUpExportServer();

describe.each(streamingServiceSchema.options)('a write to %s', service => {
  it.each(['create', 'add'] as const)(
    'is not repeated when the response to %s is lost',
    async operation => {
      const { fake, runToEnd, remoteIds } = await arrangeExportJob(
        server,
        service,
      );
      fake.loseResponse(operation, 1);

      await runToEnd();

      expect(fake.playlists).toMatchObject([{ songIds: remoteIds }]);
    },
  );

  it.each(['create', 'add'] as const)(
    'is repeated when %s fails without effect',
    async operation => {
      const { fake, runToEnd, remoteIds } = await arrangeExportJob(
        server,
        service,
      );
      fake.rejectRequest(operation, 1, new FakeError(500));

      await runToEnd();

      expect(fake.playlists).toMatchObject([{ songIds: remoteIds }]);
    },
  );

  it('is found on a later page of the library', async () => {
    const { fake, runToEnd } = await arrangeExportJob(server, service);
    for (let index = 0; index < 120; index += 1) {
      fake.createPlaylist({
        title: 'Tuesday tempo',
        description: 'Built with Instep',
        isPublic: false,
      });
    }
    fake.loseResponse('create', 1);

    await runToEnd();

    expect(fake.playlists).toHaveLength(121);
  });
});

describe('a run that stalls during a write', () => {
  it('makes the next run wait for the request timeout', async () => {
    const { fake, runOnce } = await arrangeExportJob(server, 'spotify');
    let delayS;
    fake.interceptRequest('add', 1, async handleRequest => {
      delayS = await runOnce();
      return handleRequest();
    });

    await runOnce();

    expect(delayS).toBeGreaterThan(PROVIDER_TIMEOUT_S / 2);
  });

  it('writes nothing more after another run has claimed the job', async () => {
    const { fake, runOnce, runToEnd, remoteIds } = await arrangeExportJob(
      server,
      'youtubeMusic',
    );
    fake.interceptRequest('add', 1, async handleRequest => {
      const response = handleRequest();
      await runToEnd();
      return response;
    });

    await runOnce();

    expect(fake.playlists).toMatchObject([{ songIds: remoteIds }]);
  });
});

describe('a job', () => {
  it.each([
    ['spotify', 'search', 'refused', SPOTIFY_ERRORS.forbidden],
    ['spotify', 'search', 'quota_exceeded', SPOTIFY_ERRORS.quotaExceeded],
    ['appleMusic', 'create', 'refused', APPLE_MUSIC_ERRORS.noSubscription],
    ['appleMusic', 'create', 'expired', APPLE_MUSIC_ERRORS.invalidUserToken],
    ['youtubeMusic', 'create', 'refused', YOUTUBE_ERRORS.noChannel],
    [
      'youtubeMusic',
      'search',
      'quota_exceeded',
      YOUTUBE_ERRORS.searchQuotaExceeded,
    ],
    ['youtubeMusic', 'add', 'quota_exceeded', YOUTUBE_ERRORS.quotaExceeded],
  ] as const)(
    'on %s fails at %s as %s',
    async (service, operation, failure, error) => {
      const { fake, runToEnd } = await arrangeExportJob(server, service);
      fake.rejectRequest(operation, 1, error);

      expect(await runToEnd()).toMatchObject({ status: 'failed', failure });
    },
  );

  it.each([
    ['spotify', 'rate_limited', SPOTIFY_ERRORS.rateLimited],
    ['appleMusic', 'rate_limited', APPLE_MUSIC_ERRORS.rateLimited],
    ['appleMusic', 'unavailable', APPLE_MUSIC_ERRORS.invalidDeveloperToken],
    ['youtubeMusic', 'rate_limited', YOUTUBE_ERRORS.rateLimited],
    ['youtubeMusic', 'unavailable', YOUTUBE_ERRORS.aborted],
  ] as const)('on %s waits while %s', async (service, failure, error) => {
    const { fake, runOnce, getJob } = await arrangeExportJob(server, service);
    fake.rejectRequest('add', 1, error);

    await runOnce();

    expect(await getJob()).toMatchObject({ status: 'running', failure });
  });

  it("honours the Retry-After of another user's job", async () => {
    const first = await arrangeExportJob(server, 'spotify');
    const second = await arrangeExportJob(server, 'spotify');
    first.fake.rejectRequest(
      'create',
      1,
      new FakeError(429, '', { 'retry-after': '600' }),
    );
    await first.runOnce();

    expect(await second.runOnce()).toBeGreaterThan(590);
    expect(await second.getJob()).toMatchObject({
      failure: 'rate_limited',
      searchedCount: 0,
    });
  });

  it('fails when a write keeps failing', async () => {
    const { fake, runToEnd } = await arrangeExportJob(server, 'spotify');
    for (let count = 1; count <= MAX_ERROR_COUNT; count += 1) {
      fake.rejectRequest('add', count, new FakeError(503));
    }

    expect(await runToEnd()).toMatchObject({
      status: 'failed',
      failure: 'unavailable',
    });
  });

  it('continues in the same playlist when it is resumed', async () => {
    const { fake, runToEnd, resumeJob, remoteIds } = await arrangeExportJob(
      server,
      'youtubeMusic',
    );
    fake.rejectRequest('add', 2, YOUTUBE_ERRORS.quotaExceeded);
    await runToEnd();

    await resumeJob();

    expect(fake.playlists).toMatchObject([{ songIds: remoteIds }]);
  });

  it('starts a new playlist when it is resumed after the user deleted the first', async () => {
    const { fake, runToEnd, resumeJob, remoteIds } = await arrangeExportJob(
      server,
      'youtubeMusic',
    );
    fake.interceptRequest('add', 2, handleRequest => {
      fake.playlists.pop();
      return handleRequest();
    });
    await runToEnd();

    await resumeJob();

    expect(fake.playlists).toMatchObject([{ songIds: remoteIds }]);
  });

  it('creates no playlist when no song is found', async () => {
    const { fake, runToEnd } = await arrangeExportJob(server, 'spotify', 1);
    fake.interceptRequest('search', 1, () => ({ tracks: { items: [] } }));

    expect(await runToEnd()).toMatchObject({
      failure: 'no_matches',
      url: null,
    });
  });

  it('reports a video that cannot be added as missing', async () => {
    const { fake, runToEnd, tracks } = await arrangeExportJob(
      server,
      'youtubeMusic',
    );
    fake.rejectRequest('add', 2, YOUTUBE_ERRORS.videoNotFound);

    expect(await runToEnd()).toMatchObject({
      status: 'completed',
      addedCount: 2,
      missingSongIds: [tracks[1].songId],
    });
  });

  it('adds no more songs after it is cancelled', async () => {
    const { fake, runOnce, client, jobId } = await arrangeExportJob(
      server,
      'youtubeMusic',
    );
    fake.interceptRequest('add', 2, async handleRequest => {
      await client.cancelJob(jobId);
      return handleRequest();
    });

    await runOnce();

    expect(fake.playlists[0].songIds).toHaveLength(2);
  });
});

describe.each(['spotify', 'youtubeMusic'] as const)(
  'the token of %s',
  service => {
    it.each([false, true])(
      'is refreshed repeatedly when rotatesRefreshTokens is %s',
      async isRotating => {
        const { fake, runToEnd } = await arrangeExportJob(server, service);
        fake.rotatesRefreshTokens = isRotating;
        fake.accessTokens.clear();
        fake.interceptRequest('create', 1, handleRequest => {
          fake.accessTokens.clear();
          return handleRequest();
        });

        expect(await runToEnd()).toMatchObject({ status: 'completed' });
      },
    );

    it('expires the connection when the grant is withdrawn', async () => {
      const { fake, runToEnd, client } = await arrangeExportJob(
        server,
        service,
      );
      fake.accessTokens.clear();
      fake.refreshTokens.clear();

      await runToEnd();

      expect(await client.listConnections()).toContainEqual({
        service,
        status: 'expired',
      });
    });
  },
);
