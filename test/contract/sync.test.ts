import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { SYNC_PAGE_SIZE } from '../../model/sync';
import { createPutRequest, createRecordRequest } from '../factories/mutations';
import { createPlaylist, createTrack } from '../factories/playlist';
import { describeApiContract } from './describeApiContract';

const EARLIER = { title: 'Earlier', updatedAt: '2026-01-02T00:00:00.000Z' };
const LATER = { title: 'Later', updatedAt: '2026-01-03T00:00:00.000Z' };

describeApiContract(({ signIn }) => {
  async function storePlaylist(input = createPlaylist()) {
    const { api, user } = await signIn();
    const { playlist } = await api.sync.putPlaylist(createPutRequest(input));
    return { ...api, user, playlist };
  }

  describe('putPlaylist', () => {
    it('sets the owner, the revision and the share id', async () => {
      const { playlist, user } = await storePlaylist(
        createPlaylist({ ownerId: 'other', revision: 9, shareId: 'chosen' }),
      );

      expect(playlist).toMatchObject({
        ownerId: user.id,
        revision: 1,
        shareId: null,
      });
    });

    it('resolves media by song id', async () => {
      const media = { previewUrl: 'https://client.example/a.mp3' };
      const tracks = [createTrack(media, DEV_SONGS[0]), createTrack(media)];

      const { playlist } = await storePlaylist(createPlaylist({ tracks }));

      expect(playlist.tracks.map(({ previewUrl }) => previewUrl)).toEqual([
        DEV_SONGS[0].previewUrl,
        null,
      ]);
    });

    it.each([
      ['tempo', { durationS: 1800 }],
      ['run', { goalTimeS: 1500 }],
    ] as const)(
      'derives the missing length of a %s playlist',
      async (mode, expectedLength) => {
        const { playlist } = await storePlaylist(
          createPlaylist({ mode, totalS: 1800 }),
        );

        expect(playlist).toMatchObject(expectedLength);
      },
    );

    it('caps updatedAt at the server time', async () => {
      const { playlist } = await storePlaylist(
        createPlaylist({ updatedAt: '2999-01-01T00:00:00Z' }),
      );

      expect(Date.parse(playlist.updatedAt)).toBeLessThanOrEqual(Date.now());
    });

    it('accepts an earlier updatedAt on the current revision', async () => {
      const { sync, playlist } = await storePlaylist(createPlaylist(LATER));

      expect(
        await sync.putPlaylist(createPutRequest(playlist, EARLIER)),
      ).toMatchObject({
        playlist: EARLIER,
        conflictCopy: null,
        acceptedRevision: 2,
      });
    });

    it.each([
      [EARLIER, LATER],
      [LATER, EARLIER],
    ])(
      'keeps the earlier version as a copy when $title arrives first',
      async (first, second) => {
        const { sync, playlist } = await storePlaylist();
        await sync.putPlaylist(createPutRequest(playlist, first));

        expect(
          await sync.putPlaylist(createPutRequest(playlist, second)),
        ).toMatchObject({
          playlist: { ...LATER, id: playlist.id },
          conflictCopy: { ...EARLIER, conflictOfId: playlist.id },
        });
      },
    );

    it('makes no copy when both devices made the same edit', async () => {
      const { sync, playlist } = await storePlaylist();
      await sync.putPlaylist(createPutRequest(playlist, LATER));

      const { conflictCopy } = await sync.putPlaylist(
        createPutRequest(playlist, { title: LATER.title }),
      );

      expect(conflictCopy).toBeNull();
    });

    it('keeps the share link with the original id in a conflict', async () => {
      const { sync, share, playlist } = await storePlaylist();
      const { shareId } = await share.createLink(playlist.id);
      await sync.putPlaylist(createPutRequest(playlist, EARLIER));

      expect(
        await sync.putPlaylist(createPutRequest(playlist, LATER)),
      ).toMatchObject({
        playlist: { shareId },
        conflictCopy: { shareId: null },
      });
    });

    it('responds to a repeated mutation as it did the first time', async () => {
      const { sync, playlist } = await storePlaylist();
      await sync.putPlaylist(createPutRequest(playlist, LATER));
      const request = createPutRequest(playlist, EARLIER);
      const response = await sync.putPlaylist(request);

      expect(await sync.putPlaylist(request)).toEqual(response);
    });

    it('stores an edit of a deleted playlist as a copy', async () => {
      const { sync, playlist } = await storePlaylist();
      await sync.deletePlaylist(playlist.id, playlist.revision);

      expect(
        await sync.putPlaylist(createPutRequest(playlist, LATER)),
      ).toMatchObject({ playlist: null, conflictCopy: LATER });
    });

    it('keeps the fields that an older client omits', async () => {
      const { sync, playlist } = await storePlaylist(
        createPlaylist({
          tuning: { hideExplicit: true },
          tracks: [createTrack(), createTrack({ isPinned: true })],
        }),
      );

      const response = await sync.putPlaylist(
        createPutRequest(playlist, {
          tuning: { toleranceBpm: 5 },
          tracks: [{ ...playlist.tracks[1], isPinned: undefined }],
        }),
      );

      expect(response.playlist).toMatchObject({
        tuning: { toleranceBpm: 5, hideExplicit: true },
        tracks: [{ isPinned: true }],
      });
    });

    it('rejects a blank title', async () => {
      const { sync, playlist } = await storePlaylist();

      await expect(
        sync.putPlaylist(createPutRequest(playlist, { title: ' ' })),
      ).rejects.toThrow('Give the playlist a name.');
    });
  });

  describe('deletePlaylist', () => {
    it('leaves a tombstone', async () => {
      const { sync, playlist } = await storePlaylist();

      await sync.deletePlaylist(playlist.id, playlist.revision);

      expect(await sync.getChanges(null)).toMatchObject({
        playlists: [],
        deletedPlaylistIds: [playlist.id],
      });
    });

    it('copies an unseen edit once, however often the deletion is repeated', async () => {
      const { sync, playlist } = await storePlaylist();
      await sync.putPlaylist(createPutRequest(playlist, LATER));

      await sync.deletePlaylist(playlist.id, playlist.revision);
      await sync.deletePlaylist(playlist.id, playlist.revision);

      expect((await sync.getChanges(null)).playlists).toMatchObject([LATER]);
    });
  });

  describe('getChanges', () => {
    it('returns only what changed after the cursor', async () => {
      const { sync } = await storePlaylist();
      const { cursor } = await sync.getChanges(null);

      await sync.putPlaylist(createPutRequest(createPlaylist(LATER)));

      expect((await sync.getChanges(cursor)).playlists).toMatchObject([LATER]);
    });

    it('pages playlists and records together', async () => {
      const { api } = await signIn();
      await api.sync.putRecord(createRecordRequest());
      for (let count = 0; count < SYNC_PAGE_SIZE; count += 1) {
        await api.sync.putPlaylist(createPutRequest());
      }

      const firstPage = await api.sync.getChanges(null);
      const secondPage = await api.sync.getChanges(firstPage.cursor);

      expect(
        [firstPage, secondPage].map(page => [
          page.records.length,
          page.playlists.length,
          page.hasMore,
        ]),
      ).toEqual([
        [1, SYNC_PAGE_SIZE - 1, true],
        [0, 1, false],
      ]);
    });
  });
});
