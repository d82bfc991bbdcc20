import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createPublicPlaylist } from './resolveTracks';

describe('createPublicPlaylist', () => {
  it("removes a track's reason", () => {
    const track = createTrack({
      reason: { type: 'similarArtist', name: 'Kite Season' },
    });

    const { tracks } = createPublicPlaylist(
      createPlaylist({ tracks: [track] }),
      new Map(),
      new Set(),
    );

    expect(tracks[0].reason).toBeNull();
  });
});
