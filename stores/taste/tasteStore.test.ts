import {
  getArtistVerdict,
  getSongVerdict,
  listLikedArtists,
  listLikedSongs,
} from '../../domain/taste/UserTaste';
import { RECENT_PLAYLIST_COUNT } from '../../model/rating';
import { createLibraryImportRecord } from '../../test/factories/library';
import { createPlaylist } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import {
  createDevice,
  createSignedInDevice,
  type Device,
} from '../../test/sync/createDevice';
import { createTasteStore } from './tasteStore';

const KITE_SEASON = { id: 'kite season', name: 'Kite Season' };
const MONA_VALE = { id: 'mona vale', name: 'Mona Vale' };

function addTasteStore(device: Device = createDevice()) {
  const { getState } = createTasteStore(device, device.clock);
  return { ...device, getTaste: getState };
}

describe('ratings', () => {
  it('keeps a liked song with its name over a restart', () => {
    const device = addTasteStore();
    device.getTaste().rateSong(createSong({ title: 'Overpass' }), 'liked');

    const { getTaste } = addTasteStore(createDevice(device));

    expect(listLikedSongs(getTaste())).toMatchObject([{ title: 'Overpass' }]);
  });

  it('keeps the beatDivision of a liked song over a restart', () => {
    const device = addTasteStore();
    device.getTaste().rateSong(createSong({ beatDivision: 3 }), 'liked');

    const { getTaste } = addTasteStore(createDevice(device));

    expect(listLikedSongs(getTaste())).toMatchObject([{ beatDivision: 3 }]);
  });

  it('restores the previous verdict on undo', () => {
    const { getTaste } = addTasteStore();
    const song = createSong();
    getTaste().rateSong(song, 'liked');

    getTaste().rateSong(song, 'blocked')?.();

    expect(getSongVerdict(getTaste(), song.id)).toBe('liked');
  });

  it('undoes the rating of an artist whose id is a property of Object', () => {
    const { getTaste } = addTasteStore();

    getTaste().rateArtist(
      { id: 'constructor', name: 'Constructor' },
      'liked',
    )?.();

    expect(getArtistVerdict(getTaste(), 'constructor')).toBe('neutral');
  });

  it("adds a guest's artists to the account's at sign-in", async () => {
    const phone = addTasteStore(await createSignedInDevice());
    phone.getTaste().rateArtist(KITE_SEASON, 'liked');
    await phone.syncNow();
    const tablet = addTasteStore(
      createDevice({ serverStore: phone.serverStore }),
    );
    tablet.getTaste().rateArtist(MONA_VALE, 'liked');

    await tablet.signIn();

    expect(listLikedArtists(tablet.getTaste())).toHaveLength(2);
  });

  it('merges a like with a concurrent removal of another like', async () => {
    const phone = addTasteStore(await createSignedInDevice());
    phone.getTaste().rateArtist(KITE_SEASON, 'liked');
    await phone.syncNow();
    const tablet = addTasteStore(await createSignedInDevice(phone));

    phone.getTaste().rateArtist(KITE_SEASON, 'neutral');
    tablet.getTaste().rateArtist(MONA_VALE, 'liked');
    await phone.syncNow();
    await tablet.syncNow();

    expect(listLikedArtists(tablet.getTaste())).toMatchObject([MONA_VALE]);
  });

  it("hides an account's ratings after sign-out", async () => {
    const phone = addTasteStore(await createSignedInDevice());
    phone.getTaste().rateArtist(KITE_SEASON, 'liked');

    await phone.session.getState().signOut();

    expect(listLikedArtists(phone.getTaste())).toEqual([]);
  });
});

describe('an imported library', () => {
  function importSong() {
    const device = addTasteStore();
    const song = createSong();
    const record = createLibraryImportRecord({ songs: [song] });
    device.libraryImports.getState().saveItem(record);
    return { ...device, song, record };
  }

  it('makes its songs liked', () => {
    const { getTaste, song } = importSong();

    expect(getSongVerdict(getTaste(), song.id)).toBe('liked');
  });

  it('is overridden by a neutral rating', () => {
    const { getTaste, song } = importSong();

    getTaste().rateSong(song, 'neutral');

    expect(listLikedSongs(getTaste())).toEqual([]);
  });

  it("leaves the user's own like when it is removed", () => {
    const { getTaste, libraryImports, song, record } = importSong();
    getTaste().rateSong(song, 'liked');

    libraryImports.getState().deleteItem(record.id);

    expect(getSongVerdict(getTaste(), song.id)).toBe('liked');
  });
});

describe('rememberPlaylist', () => {
  it('keeps the newest RECENT_PLAYLIST_COUNT playlists', () => {
    const { getTaste } = addTasteStore();
    const playlists = Array.from({ length: RECENT_PLAYLIST_COUNT + 1 }, () =>
      createPlaylist(),
    );

    playlists.forEach(getTaste().rememberPlaylist);

    expect(getTaste().recentPlaylists.map(({ id }) => id)).toEqual(
      playlists
        .slice(1)
        .map(({ id }) => id)
        .reverse(),
    );
  });

  it('replaces an earlier version of the same playlist', () => {
    const { getTaste } = addTasteStore();
    const playlist = createPlaylist();
    getTaste().rememberPlaylist(playlist);

    getTaste().rememberPlaylist({ ...playlist, tracks: [] });

    expect(getTaste().recentPlaylists).toEqual([
      { id: playlist.id, songIds: [] },
    ]);
  });
});
