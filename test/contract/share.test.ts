import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { toDeviceSongId } from '../../domain/song/songOrigin';
import { publicPlaylistSchema } from '../../model/playlist';
import { createPutRequest } from '../factories/mutations';
import { createPlaylist, createTrack } from '../factories/playlist';
import { describeApiContract } from './describeApiContract';

describeApiContract(({ createClient, signIn }) => {
  async function sharePlaylist(track = createTrack({}, DEV_SONGS[0])) {
    const { api } = await signIn();
    const { playlist } = await api.sync.putPlaylist(
      createPutRequest(createPlaylist({ tracks: [track] })),
    );
    const link = await api.share.createLink(playlist.id);
    return {
      api,
      playlist,
      link,
      openLink: () => createClient().share.getSharedPlaylist(link.shareId),
    };
  }

  it('gives a viewer without an account only the public fields', async () => {
    const { playlist, openLink } = await sharePlaylist();

    expect(await openLink()).toEqual(publicPlaylistSchema.parse(playlist));
  });

  it('keeps the title and artist of a song that is not in the catalogue', async () => {
    const track = createTrack({ title: 'Withdrawn', artist: 'Former band' });
    const { openLink } = await sharePlaylist(track);

    expect((await openLink()).tracks).toEqual([track]);
  });

  it('redacts a track that is marked as private', async () => {
    const { openLink } = await sharePlaylist(createTrack({ isPrivate: true }));

    expect((await openLink()).tracks[0].title).toBe('Private track');
  });

  describe('a song from a file on a device', () => {
    const songId = toDeviceSongId(DEV_SONGS[0].id);
    const title = 'voice_memo_03';

    it("is unchanged in its owner's playlist", async () => {
      const track = createTrack({ songId, title, isPrivate: true });

      expect((await sharePlaylist(track)).playlist.tracks).toEqual([track]);
    });

    it('has no name on the link, even when it is not marked as private', async () => {
      const { openLink } = await sharePlaylist(createTrack({ songId, title }));

      expect(JSON.stringify(await openLink())).not.toContain(title);
    });
  });

  it('returns the same link for a playlist that is already shared', async () => {
    const { api, playlist, link } = await sharePlaylist();

    expect((await api.share.createLink(playlist.id)).url).toBe(
      `https://instep.test/s/${link.shareId}`,
    );
  });

  it('shows an edit that was made before the device knew of the link', async () => {
    const { api, playlist, openLink } = await sharePlaylist();

    await api.sync.putPlaylist(
      createPutRequest(playlist, { title: 'Renamed' }),
    );

    expect((await openLink()).title).toBe('Renamed');
  });

  it('keeps a revoked link disabled when the playlist is shared again', async () => {
    const { api, playlist, openLink } = await sharePlaylist();

    await api.share.revokeLink(playlist.id);
    await api.share.createLink(playlist.id);

    await expect(openLink()).rejects.toThrow('Not available');
  });

  it('disables the link of a deleted playlist', async () => {
    const { api, playlist, openLink } = await sharePlaylist();

    await api.sync.deletePlaylist(playlist.id, playlist.revision);

    await expect(openLink()).rejects.toThrow('Not available');
  });

  it('disables the links of a deleted account', async () => {
    const { api, openLink } = await sharePlaylist();

    await api.auth.deleteAccount();

    await expect(openLink()).rejects.toThrow('Not available');
  });

  it('does not share a playlist that the server does not have', async () => {
    const { api } = await signIn();

    await expect(
      api.share.createLink(createPlaylist().id),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
