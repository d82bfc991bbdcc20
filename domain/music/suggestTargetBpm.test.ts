import { DEFAULT_TUNING } from '../../model/tuning';
import { createSongs } from '../../test/factories/generation';
import { suggestTargetBpm } from './suggestTargetBpm';

const TARGET = { targetBpm: 160, durationS: 1800, tuning: DEFAULT_TUNING };

it('keeps a tempo that the songs fill', () => {
  const songs = [
    ...createSongs(20, { bpm: 80 }),
    ...createSongs(99, { bpm: 124 }),
  ];

  expect(suggestTargetBpm(songs, TARGET)).toBe(160);
});

it('moves to the nearest tempo that the songs fill', () => {
  expect(suggestTargetBpm(createSongs(20, { bpm: 124 }), TARGET)).toBe(126);
});

it('reaches every song of an album with varied tempos', () => {
  const songs = [116, 120, 124, 128, 132].map(bpm => ({
    bpm,
    beatDivision: null,
    durationS: 180,
  }));

  expect(Math.abs(suggestTargetBpm(songs, TARGET) - 124)).toBeLessThanOrEqual(
    2,
  );
});

it('does not double songs whose beat divides in three', () => {
  const songs = createSongs(20, { bpm: 80, beatDivision: 3 });

  expect(suggestTargetBpm(songs, TARGET)).toBe(82);
});

it('ignores a song that is too long for a playlist', () => {
  const songs = createSongs(1, { bpm: 124, durationS: 1800 });

  expect(suggestTargetBpm(songs, TARGET)).toBe(160);
});

it('keeps the tempo when there are no songs', () => {
  expect(suggestTargetBpm([], TARGET)).toBe(160);
});
