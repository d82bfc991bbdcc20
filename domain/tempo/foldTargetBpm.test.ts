import { foldTargetBpm } from './foldTargetBpm';

it.each([
  [119.6, 120],
  [59.5, 60],
  [200.4, 200],
  [240, 120],
  [900, 113],
  [45.3, 91],
  [12, 96],
])('folds %f BPM to %i', (bpm, expectedBpm) => {
  expect(foldTargetBpm(bpm)).toBe(expectedBpm);
});
