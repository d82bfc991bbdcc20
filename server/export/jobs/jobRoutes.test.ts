import { FakeError } from '../../../dev/export/FakeService';
import {
  streamingServiceSchema,
  type StreamingService,
} from '../../../model/streamingService';
import { createSong } from '../../../test/factories/song';
import {
  addAvailableTracks,
  createExportRequest,
  createExportTrack,
  listRemoteIds,
} from '../../../test/server/exportClient';
import { insertSongs } from '../../../test/server/insertSongs';
import { setUpExportServer } from '../../../test/server/setUpExportServer';

const SERVICES = streamingServiceSchema.options;
const server = setUpExportServer();

async function createConnectedUser(service: StreamingService = 'spotify') {
  const user = await server.createUser();
  await user.connectService(service);
  return user;
}

describe.each(SERVICES)('an export to %s', service => {
  it('creates a private playlist with the songs in order', async () => {
    const user = await createConnectedUser(service);
    const tracks = addAvailableTracks(server.catalog, 12);

    await user.exportTracks(service, tracks);

    expect(server.services[service].playlists).toMatchObject([
      {
        title: 'Tuesday tempo',
        isPublic: false,
        songIds: listRemoteIds(tracks),
      },
    ]);
  });

  it('returns a link to the playlist', async () => {
    const user = await createConnectedUser(service);

    const job = await user.exportTracks(
      service,
      addAvailableTracks(server.catalog, 1),
    );

    expect(await (await fetch(job.url!)).text()).toContain('Tuesday tempo');
  });

  it('lists the songs that the service lacks', async () => {
    const user = await createConnectedUser(service);
    const missingTrack = createExportTrack();

    const job = await user.exportTracks(service, [
      missingTrack,
      ...addAvailableTracks(server.catalog, 2),
    ]);

    expect(job).toMatchObject({
      status: 'completed',
      addedCount: 2,
      missingSongIds: [missingTrack.songId],
    });
  });

  it('ends as one playlist of 250 songs after a 429, a 500, a restart and an expired token', async () => {
    const user = await createConnectedUser(service);
    const fake = server.services[service];
    const request = createExportRequest(
      addAvailableTracks(server.catalog, 250),
    );
    fake.rejectRequest(
      'search',
      35,
      new FakeError(429, '', { 'retry-after': '1' }),
    );
    fake.loseResponse('add', 1);
    const restart = new Promise(resolve =>
      fake.interceptRequest('add', 2, handleRequest => {
        resolve(server.restartServer());
        fake.accessTokens.clear();
        return handleRequest();
      }),
    );

    await user.startJob(service, request);
    await restart;
    if (service === 'appleMusic') {
      // Apple Music has no refresh token, so the user connects again.
      await user.waitForJob(request.jobId);
      await user.connectService(service);
      await user.startJob(service, request);
    }
    const job = await user.waitForJob(request.jobId);

    expect(job).toMatchObject({ status: 'completed', addedCount: 250 });
    expect(fake.playlists.map(({ songIds }) => songIds)).toEqual([
      listRemoteIds(request.tracks),
    ]);
  }, 90_000);
});

describe('POST /export/:service', () => {
  it('exports for a guest', async () => {
    const guest = await server.createGuest();
    await guest.connectService('spotify');

    const job = await guest.exportTracks(
      'spotify',
      addAvailableTracks(server.catalog, 2),
    );

    expect(job).toMatchObject({ status: 'completed', addedCount: 2 });
  });

  it('creates one playlist for concurrent requests with one jobId', async () => {
    const user = await createConnectedUser();
    const request = createExportRequest(addAvailableTracks(server.catalog, 2));

    await Promise.all([1, 2, 3].map(() => user.startJob('spotify', request)));
    await user.waitForJob(request.jobId);

    expect(server.services.spotify.playlists).toHaveLength(1);
  });

  it('returns a completed job unchanged when its request is repeated', async () => {
    const user = await createConnectedUser();
    const request = createExportRequest(addAvailableTracks(server.catalog, 2));
    await user.startJob('spotify', request);
    const job = await user.waitForJob(request.jobId);

    expect(await user.startJob('spotify', request)).toEqual(job);
  });

  it('rejects a service that the user has not connected', async () => {
    const user = await createConnectedUser('appleMusic');

    await expect(
      user.exportTracks('spotify', [createExportTrack()]),
    ).rejects.toMatchObject({
      code: 'not_connected',
    });
  });

  it.each([0, 1001])('rejects %i tracks', async trackCount => {
    const user = await createConnectedUser();

    await expect(
      user.exportTracks('spotify', Array(trackCount).fill(createExportTrack())),
    ).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('sends nothing about a track that is marked private', async () => {
    const user = await createConnectedUser();

    await user.exportTracks('spotify', [
      createExportTrack({ isPrivate: true }),
    ]);

    expect(server.services.spotify.requests).toEqual([]);
  });

  it('sends nothing about an upload that the request does not mark private', async () => {
    const user = await createConnectedUser();
    const song = createSong();
    await insertSongs(server.getContext().database, [song], user.userId);

    await user.exportTracks('spotify', [
      createExportTrack({ songId: song.id }),
    ]);

    expect(server.services.spotify.requests).toEqual([]);
  });
});

describe.each([
  ['createUser', 'createUser'],
  ['createUser', 'createGuest'],
  ['createGuest', 'createUser'],
  ['createGuest', 'createGuest'],
] as const)(
  "a job of %s's client, for another client from %s",
  (createOwner, createOther) => {
    async function arrangeFailedJob() {
      const owner = await server[createOwner]();
      const other = await server[createOther]();
      await Promise.all([
        owner.connectService('spotify'),
        other.connectService('spotify'),
      ]);
      const request = createExportRequest([createExportTrack()]);
      await owner.startJob('spotify', request);
      return {
        owner,
        other,
        request,
        job: await owner.waitForJob(request.jobId),
      };
    }

    it('cannot be read', async () => {
      const { other, job } = await arrangeFailedJob();

      await expect(other.getJob(job.id)).rejects.toMatchObject({
        code: 'not_found',
      });
    });

    it('cannot be cancelled', async () => {
      const { owner, other, job } = await arrangeFailedJob();

      await expect(other.cancelJob(job.id)).rejects.toMatchObject({
        code: 'not_found',
      });
      expect(await owner.getJob(job.id)).toEqual(job);
    });

    it('cannot be resumed', async () => {
      const { owner, other, request, job } = await arrangeFailedJob();

      await expect(other.startJob('spotify', request)).rejects.toMatchObject({
        code: 'not_found',
      });
      expect(await owner.getJob(job.id)).toEqual(job);
    });
  },
);
