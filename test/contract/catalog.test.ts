import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { createIndexedUuid } from '../factories/song';
import { describeApiContract } from './describeApiContract';

const [song] = DEV_SONGS;

describeApiContract(({ createClient }) => {
  it.each([
    ['its title', song.title],
    ['its artist and title', `${song.artist} ${song.title}`],
    ['a prefix of its title', song.title.slice(0, -1)],
  ])('finds a song by %s', async (_description, query) => {
    const songs = await createClient().catalog.searchSongs(query);

    expect(songs[0].id).toBe(song.id);
  });

  it('finds no song for unrelated text', async () => {
    expect(await createClient().catalog.searchSongs('zzqqxx')).toEqual([]);
  });

  it('finds an artist by name', async () => {
    const artists = await createClient().catalog.searchArtists(song.artist);

    expect(artists[0].id).toBe(song.artistIds[0]);
  });

  it('omits unknown ids from getSongs', async () => {
    const songs = await createClient().catalog.getSongs([
      createIndexedUuid(999_999),
      song.id,
    ]);

    expect(songs.map(({ title }) => title)).toEqual([song.title]);
  });

  it('lists only the genres that have songs', async () => {
    const genres = await createClient().catalog.listGenres();

    expect(new Set(genres.map(({ id }) => id))).toEqual(
      new Set(DEV_SONGS.flatMap(devSong => devSong.genres)),
    );
  });
});
