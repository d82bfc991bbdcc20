import { ListeningIndex } from './ListeningIndex';

describe('ListeningIndex', () => {
  it('divides the shared lists by the geometric mean of the two list counts', () => {
    const lists = [...Array(2).fill(['a', 'b']), ...Array(6).fill(['b'])];

    expect(new ListeningIndex(lists).findNeighbours('a')).toEqual([
      { artistId: 'b', similarity: 0.5 },
    ]);
  });

  it('ignores a pair that shares one list', () => {
    expect(new ListeningIndex([['a', 'b']]).findNeighbours('a')).toEqual([]);
  });
});
