import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { describeShortageCause } from './shortageText';

it('names the tempo at which a shaped playlist has no more songs', () => {
  const playlist = createPlaylist({
    shape: { curve: 'rise', startBpm: 120, endBpm: 160 },
    durationS: 1200,
    tracks: [createTrack({ durationS: 300 })],
  });

  expect(describeShortageCause(playlist, null)).toBe(
    'No tuning finds more songs near 130 BPM.',
  );
});
