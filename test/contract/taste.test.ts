import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { MAX_MATCH_BATCH_SIZE } from '../../model/library';
import { describeApiContract } from './describeApiContract';

const [song] = DEV_SONGS;
const artist = { id: song.artistIds[0], name: song.artist };

describeApiContract(({ createClient }) => {
  it('lists an artist among the popular ones of their genre', async () => {
    const artists = await createClient().taste.listPopularArtists({
      genre: song.genres[0],
    });

    expect(artists).toContainEqual(artist);
  });

  it('lists more popular artists without a genre than with one', async () => {
    const { listPopularArtists } = createClient().taste;

    const allArtists = await listPopularArtists({});
    const popArtists = await listPopularArtists({ genre: 'pop' });

    expect(allArtists.length).toBeGreaterThan(popArtists.length);
  });

  it('lists other artists as similar to an artist', async () => {
    const artists = await createClient().taste.listSimilarArtists(artist.id);

    expect(artists).not.toHaveLength(0);
    expect(artists).not.toContainEqual(artist);
  });

  it('lists no similar artists for an unknown artist', async () => {
    expect(await createClient().taste.listSimilarArtists('zzqq')).toEqual([]);
  });

  it('matches a song, an artist alone and nothing, in the order of the request', async () => {
    const matches = await createClient().taste.matchSongs([
      { title: `${song.title} - Remastered`, artist: `${song.artist} & Zzqq` },
      { title: 'Zzqq', artist: song.artist },
      { title: song.title, artist: 'Zzqq' },
    ]);

    expect(matches).toMatchObject([
      { song: { id: song.id, beatDivision: song.beatDivision }, artist },
      { song: null, artist },
      { song: null, artist: null },
    ]);
  });

  it('rejects to match more than MAX_MATCH_BATCH_SIZE songs', async () => {
    const songs = Array(MAX_MATCH_BATCH_SIZE + 1).fill({
      title: 'A',
      artist: 'B',
    });

    await expect(createClient().taste.matchSongs(songs)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});
