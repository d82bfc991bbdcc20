import { createPlaylist } from '../../test/factories/playlist';
import { findFirstMovedTrack } from './trackDifferences';

describe('findFirstMovedTrack', () => {
  const [first, second, third] = createPlaylist().tracks;

  it('finds the first reordered track', () => {
    expect(
      findFirstMovedTrack([first, second, third], [first, third, second]),
    ).toBe(second);
  });

  it('does not report a removal as a reorder', () => {
    expect(
      findFirstMovedTrack([first, second, third], [second, third]),
    ).toBeUndefined();
  });
});
