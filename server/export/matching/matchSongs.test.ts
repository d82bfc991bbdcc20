import { FakeError } from '../../../dev/export/FakeService';
import type { Song } from '../../../model/song';
import type { StreamingService } from '../../../model/streamingService';
import { createSong } from '../../../test/factories/song';
import {
  addAvailableTracks,
  createExportTrack,
} from '../../../test/server/exportClient';
import { insertSongs } from '../../../test/server/insertSongs';
import { setUpExportServer } from '../../../test/server/setUpExportServer';
import { NOW } from '../../database/timestamps';
import { matchSongs } from './matchSongs';

const server = setUpExportServer();

async function exportTrack(
  service: StreamingService,
  track = createExportTrack(),
) {
  const guest = await server.createGuest();
  await guest.connectService(service);
  return guest.exportTracks(service, [track]);
}

describe.each([
  ['spotify', 'GBAAA2600001'],
  ['appleMusic', 'GBAAA2600002'],
] as const)('matching on %s', (service, isrc) => {
  it('prefers the ISRC to the title', async () => {
    const track = { ...addAvailableTracks(server.catalog, 1)[0], isrc };
    server.catalog.addSongs([
      { id: 'album', isrc, title: '初光', artists: ['港線'], durationS: 200 },
      {
        id: 'compilation',
        isrc,
        title: '初光',
        artists: ['港線'],
        durationS: 206,
      },
    ]);

    await exportTrack(service, track);

    expect(server.services[service].playlists[0].songIds).toEqual(['album']);
  });

  it.each(['GBAAA2699999', 'not:an,isrc'])(
    'falls back to the title for the ISRC %s',
    async unknownIsrc => {
      const track = {
        ...addAvailableTracks(server.catalog, 1)[0],
        isrc: unknownIsrc,
      };

      expect(await exportTrack(service, track)).toMatchObject({
        addedCount: 1,
      });
    },
  );
});

describe('the match cache', () => {
  it('prevents the search of a second export', async () => {
    const [track] = addAvailableTracks(server.catalog, 1);

    await exportTrack('youtubeMusic', track);
    await exportTrack('youtubeMusic', track);

    expect(server.services.youtubeMusic.listRequests('search')).toHaveLength(1);
  });

  it('does not share a Spotify match between users, whose countries may differ', async () => {
    const [track] = addAvailableTracks(server.catalog, 1);

    await exportTrack('spotify', track);
    await exportTrack('spotify', track);

    expect(server.services.spotify.listRequests('search')).toHaveLength(2);
  });

  it('reuses a Spotify match for the same user', async () => {
    const tracks = addAvailableTracks(server.catalog, 1);
    const guest = await server.createGuest();
    await guest.connectService('spotify');

    await guest.exportTracks('spotify', tracks);
    await guest.exportTracks('spotify', tracks);

    expect(server.services.spotify.listRequests('search')).toHaveLength(1);
  });

  it('ignores an expired entry', async () => {
    const [track] = addAvailableTracks(server.catalog, 1);
    await exportTrack('youtubeMusic', track);
    await server
      .getContext()
      .database.updateTable('exportMatches')
      .set({ expiresAt: NOW })
      .execute();

    await exportTrack('youtubeMusic', track);

    expect(server.services.youtubeMusic.listRequests('search')).toHaveLength(2);
  });

  it('does not apply an entry to other text with the same songId', async () => {
    const [track, otherTrack] = addAvailableTracks(server.catalog, 2);
    await exportTrack('youtubeMusic', { ...otherTrack, songId: track.songId });

    await exportTrack('youtubeMusic', track);

    expect(server.services.youtubeMusic.playlists[1].songIds).toEqual([
      track.title,
    ]);
  });

  it("does not apply an explicit song's entry to a clean song with the same text", async () => {
    const { database } = server.getContext();
    const song = createExportTrack();
    const catalog = {
      cacheScope: 'editions',
      cacheLifetimeS: 3600,
      searchSongs: async () => [
        { ...song, id: 'explicit', explicit: true },
        { ...song, id: 'clean', explicit: false },
      ],
    };
    await matchSongs(database, catalog, [{ ...song, explicit: true }]);

    const remoteIds = await matchSongs(database, catalog, [
      { ...song, explicit: false },
    ]);

    expect(remoteIds).toEqual(['clean']);
  });
});

describe('GET /songs/apple-previews', () => {
  const previewUrl = 'https://streaming.test/preview.m4a';

  async function insertSong(
    overrides: Partial<Song> = {},
    ownerId: string | null = null,
  ) {
    const song = createSong(overrides);
    await insertSongs(server.getContext().database, [song], ownerId);
    server.catalog.addSongs([
      {
        id: song.id.replaceAll('-', ''),
        title: song.title,
        artists: [song.artist],
        durationS: 200,
        previewUrl,
      },
    ]);
    return song;
  }

  it('returns the preview, artwork and link of a song without audio', async () => {
    const song = await insertSong();

    expect(
      await (await server.createGuest()).getApplePreviews([song.id]),
    ).toEqual([
      {
        songId: song.id,
        previewUrl,
        artUrl: expect.stringContaining('200x200'),
        songUrl: expect.stringContaining('/song/'),
      },
    ]);
  });

  it('omits a song that has its own preview', async () => {
    const song = await insertSong({ previewUrl: '/media/preview.mp3' });

    expect(
      await (await server.createGuest()).getApplePreviews([song.id]),
    ).toEqual([]);
  });

  it("sends nothing about the user's private song", async () => {
    const user = await server.createUser();
    const song = await insertSong({}, user.userId);

    await user.getApplePreviews([song.id]);

    expect(server.services.appleMusic.requests).toEqual([]);
  });

  it('forbids storing the response', async () => {
    const song = await insertSong();

    const { headers } = await fetch(
      `${server.url}/songs/apple-previews?ids=${song.id}`,
    );

    expect(headers.get('cache-control')).toBe('no-store');
  });

  it('reports an outage of Apple Music', async () => {
    const song = await insertSong();
    server.services.appleMusic.rejectRequest('search', 1, new FakeError(500));

    await expect(
      (await server.createGuest()).getApplePreviews([song.id]),
    ).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });
});
