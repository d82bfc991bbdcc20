import { creditsArtist, listCreditedArtists } from './creditedArtists';

describe('listCreditedArtists', () => {
  it.each([
    [
      'Mona Vale, The Low Gears',
      ['mona vale', 'low gears'],
      ['Mona Vale', 'The Low Gears'],
    ],
    ['Salt, Pepper', ['salt pepper'], ['Salt, Pepper']],
    ['Mona Vale', ['mona vale', 'june arcade'], ['Mona Vale', 'June Arcade']],
  ])(
    'reads the credit "%s" with ids %j',
    (artist, artistIds, expectedNames) => {
      const artists = listCreditedArtists({
        title: 'Overpass (feat. June Arcade)',
        artist,
        artistIds,
      });

      expect(artists.map(({ name }) => name)).toEqual(expectedNames);
    },
  );
});

describe('creditsArtist', () => {
  it('matches a track without artistIds by its credit', () => {
    const track = {
      title: 'Overpass',
      artist: 'Mona Vale, The Low Gears',
      artistIds: [],
    };

    expect(creditsArtist(track, 'low gears')).toBe(true);
  });
});
