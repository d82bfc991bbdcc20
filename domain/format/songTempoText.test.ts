import { describeSongTempo } from './songTempoText';

it.each([
  [{ bpm: 159.6, matchedBpm: 159.6, verified: true }, '160', 'BPM'],
  [{ bpm: 160, matchedBpm: 160, verified: false }, '≈160', 'BPM'],
  [{ bpm: 80, matchedBpm: 160, verified: true }, '160', '80 × 2'],
  [{ bpm: 84.6, matchedBpm: 169.2, verified: true }, '169', '84.5 × 2'],
  [{ bpm: 150, matchedBpm: 75, verified: true }, '75', '150 ÷ 2'],
])('describes %j as %s above %s', (track, value, unit) => {
  expect(describeSongTempo(track)).toMatchObject({ value, unit });
});
