import { DEFAULT_TUNING } from '../../model/tuning';
import { summarizeTempos, widenToLockRange } from './summarizeTempos';

const SONGS = [40, 85, 120, 171, 230].map(bpm => ({ bpm, durationS: 200 }));

it('sums the songs that fit directly or at half time', () => {
  expect(summarizeTempos(SONGS, 170, DEFAULT_TUNING).fittingDurationS).toBe(
    400,
  );
});

it('omits a song that is too short for a playlist', () => {
  const songs = [{ bpm: 170, durationS: 30 }];

  expect(summarizeTempos(songs, 170, DEFAULT_TUNING).fittingSongCount).toBe(0);
});

it('omits half-time songs when the tuning does', () => {
  const tuning = { ...DEFAULT_TUNING, allowHalfAndDouble: false };

  expect(summarizeTempos(SONGS, 170, tuning).fittingSongCount).toBe(1);
});

it('omits a half-time song whose beat divides in three', () => {
  const song = { bpm: 85, durationS: 200, beatDivision: 3 };

  expect(summarizeTempos([song], 170, DEFAULT_TUNING).fittingSongCount).toBe(0);
});

it('counts the songs beyond the range in the outer bins', () => {
  const { bins } = summarizeTempos(SONGS, 170, DEFAULT_TUNING);

  expect([bins[0].songCount, bins.at(-1)?.songCount]).toEqual([1, 1]);
});

it.each([
  [108, 8],
  [170, 10],
])(
  'widens the tolerance at %d BPM to %d for Lock to target',
  (targetBpm, expectedBpm) => {
    expect(
      widenToLockRange(DEFAULT_TUNING, targetBpm).toleranceBpm,
    ).toBeCloseTo(expectedBpm);
  },
);
