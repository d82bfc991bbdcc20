import { DEFAULT_TUNING } from '../../model/tuning';
import { formatTuning } from './tuningText';

it.each([
  [{}, 'All genres · ±2 BPM'],
  [
    {
      excludedGenres: ['country'],
      decades: [1990, 1980],
    },
    'All but Country · 1980s, 1990s · ±2 BPM',
  ],
  [
    { genres: ['rock', 'pop'], toleranceBpm: 3, seedSongIds: ['a', 'b'] },
    'Pop, Rock · ±3 BPM · 2 seed songs',
  ],
  [
    { genres: ['rock', 'pop', 'indie'], popularity: -100 },
    '3 genres · ±2 BPM · Deep cuts',
  ],
])('formatTuning describes %j', (overrides, expected) => {
  expect(formatTuning({ ...DEFAULT_TUNING, ...overrides })).toBe(expected);
});
