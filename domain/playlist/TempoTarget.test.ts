import { createRequest, createSegments } from '../../test/factories/generation';
import { getTargetBpm } from './TempoTarget';

describe('getTargetBpm', () => {
  it.each([
    ['rise', 120, 160, 450, 130],
    ['fade', 160, 120, 450, 150],
    ['bell', 120, 160, 300, 140],
    ['bell', 120, 160, 900, 160],
    ['bell', 120, 160, 2000, 120],
  ] as const)(
    'for a 30-minute %s from %d to %d at %d s returns %d',
    (curve, startBpm, endBpm, timeS, expectedBpm) => {
      const target = createRequest({ shape: { curve, startBpm, endBpm } });

      expect(getTargetBpm(target, timeS)).toBeCloseTo(expectedBpm);
    },
  );

  it.each([
    [99, 90],
    [100, 75],
    [500, 75],
  ])("at %d s returns the segment's %d BPM", (timeS, expectedBpm) => {
    const segments = createSegments([
      { durationS: 100, bpm: 90 },
      { durationS: 100, bpm: 75 },
    ]);

    expect(getTargetBpm(createRequest({ mode: 'ride', segments }), timeS)).toBe(
      expectedBpm,
    );
  });
});
