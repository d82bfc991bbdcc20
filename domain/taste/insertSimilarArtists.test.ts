import { insertSimilarArtists } from './insertSimilarArtists';

/** Each letter is an artist. */
function insertLetters(
  letters: string,
  similarLetters: Record<string, string>,
) {
  const createArtists = (ids: string) => [...ids].map(id => ({ id, name: id }));
  const picks = Object.entries(similarLetters).map(([artistId, ids]) => ({
    artistId,
    artists: createArtists(ids),
  }));
  return insertSimilarArtists(createArtists(letters), picks)
    .map(({ id }) => id)
    .join('');
}

it('inserts after a pick the three most similar artists that are not listed', () => {
  expect(insertLetters('abc', { a: 'cwxyz' })).toBe('awxybc');
});

it('inserts after an artist that an earlier pick inserted', () => {
  expect(insertLetters('ab', { a: 'x', x: 'ay' })).toBe('axyb');
});

it('ignores a pick that is not listed', () => {
  expect(insertLetters('ab', { z: 'x' })).toBe('ab');
});
