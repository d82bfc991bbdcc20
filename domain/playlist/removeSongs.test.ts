import { DEFAULT_TUNING } from '../../model/tuning';
import { createSegments } from '../../test/factories/generation';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { removeSongs } from './removeSongs';

/** Each letter is the artist of one track. */
function createTracks(artists: string, overrides = {}) {
  return [...artists].map(id => createTrack({ artistIds: [id], ...overrides }));
}

/** Returns the artists that remain, in order. */
function removeSecondTrack(tracks, overrides = {}) {
  const playlist = createPlaylist({ tracks, ...overrides });
  return removeSongs(playlist, [tracks[1].songId])
    .tracks.flatMap(track => track.artistIds)
    .join('');
}

describe('removeSongs', () => {
  it('delays a track that the removal brings too close to its artist', () => {
    expect(removeSecondTrack(createTracks('abcdaef'))).toBe('acdeaf');
  });

  it('keeps the order when no later track can go between them', () => {
    expect(removeSecondTrack(createTracks('abcda'))).toBe('acda');
  });

  it('does not delay a pinned track', () => {
    const tracks = createTracks('abcdaef');
    tracks[4].isPinned = true;

    expect(removeSecondTrack(tracks)).toBe('acdaef');
  });

  it.each([
    { shape: { curve: 'rise', startBpm: 120, endBpm: 160 } },
    { tuning: { ...DEFAULT_TUNING, keepArtistsApart: false } },
  ])('keeps the order with %j', overrides => {
    expect(removeSecondTrack(createTracks('abcdaef'), overrides)).toBe(
      'acdaef',
    );
  });

  it('delays a track within its segment', () => {
    const segments = createSegments([{ durationS: 3600, bpm: 160 }]);
    const tracks = createTracks('abcdaef', { segmentRef: 0 });

    expect(removeSecondTrack(tracks, { mode: 'ride', segments })).toBe(
      'acdeaf',
    );
  });
});
