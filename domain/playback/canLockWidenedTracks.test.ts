import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { getListenSource } from './audioSource';
import { canLockWidenedTracks } from './canLockWidenedTracks';

it.each([
  [
    true,
    'full audio 6 % off the target',
    { matchedBpm: 106, audioUrl: '/full' },
  ],
  [
    false,
    'full audio 10 % off the target',
    { matchedBpm: 110, audioUrl: '/full' },
  ],
  [
    false,
    'a preview',
    { matchedBpm: 106, audioUrl: null, previewUrl: '/preview' },
  ],
])('returns %s for %s', (expected, _name, overrides) => {
  const playlist = createPlaylist({
    targetBpm: 100,
    tracks: [createTrack(overrides)],
  });

  expect(canLockWidenedTracks(playlist, getListenSource)).toBe(expected);
});
