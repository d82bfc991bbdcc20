import fc from 'fast-check';
import { getPresetSwing } from './swingPresets';
import { calculateSwingRhythm } from './swingTempo';

const createSwing = (kind, durationS) => ({
  kind,
  backswingS: durationS * 0.75,
  downswingS: durationS * 0.25,
});

const kindArbitrary = fc.constantFrom('full', 'putt');

describe('calculateSwingRhythm', () => {
  it.each([
    ['quick', 129],
    ['tour', 112],
    ['smooth', 200],
  ])('gives the %s full swing %i BPM', (preset, expectedBpm) => {
    expect(calculateSwingRhythm(getPresetSwing(preset, 'full')).bpm).toBe(
      expectedBpm,
    );
  });

  it.each([
    ['quick', 194],
    ['tour', 168],
    ['smooth', 150],
  ])('gives the %s putt %i BPM', (preset, expectedBpm) => {
    expect(calculateSwingRhythm(getPresetSwing(preset, 'putt')).bpm).toBe(
      expectedBpm,
    );
  });

  it('rounds before it tests the range', () => {
    expect(calculateSwingRhythm(createSwing('full', 1.198)).bpm).toBe(200);
  });

  it('divides a putt above 200 BPM by 3', () => {
    expect(calculateSwingRhythm(createSwing('putt', 0.8)).bpm).toBe(75);
  });

  it('doubles a putt below 60 BPM', () => {
    expect(calculateSwingRhythm(createSwing('putt', 3.6)).bpm).toBe(100);
  });

  it('returns the half-time tempo of a swing that spans four beats', () => {
    expect(calculateSwingRhythm(createSwing('full', 1.2)).halfTimeBpm).toBe(
      100,
    );
  });

  it('returns no half-time tempo for a swing that spans two beats', () => {
    expect(
      calculateSwingRhythm(createSwing('full', 0.93)).halfTimeBpm,
    ).toBeNull();
  });

  it('returns less than one beat for a swing under 0.30 s', () => {
    expect(calculateSwingRhythm(createSwing('full', 0.25)).beatCount).toBe(0.5);
  });

  it('throws for a duration of zero', () => {
    expect(() => calculateSwingRhythm(createSwing('full', 0))).toThrow(
      RangeError,
    );
  });

  it('returns 60 to 200 BPM for every valid swing', () => {
    const durationArbitrary = fc.integer({ min: 200, max: 4000 });
    fc.assert(
      fc.property(kindArbitrary, durationArbitrary, (kind, durationMs) => {
        const { bpm } = calculateSwingRhythm(
          createSwing(kind, durationMs / 1000),
        );
        expect(bpm).toBeGreaterThanOrEqual(60);
        expect(bpm).toBeLessThanOrEqual(200);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('spans a whole number of beats for every swing of 0.30 s or longer', () => {
    const durationArbitrary = fc.integer({ min: 300, max: 4000 });
    fc.assert(
      fc.property(kindArbitrary, durationArbitrary, (kind, durationMs) => {
        const { bpm } = calculateSwingRhythm(
          createSwing(kind, durationMs / 1000),
        );
        const beatCount = (bpm * durationMs) / 60_000;
        expect(beatCount).toBeCloseTo(Math.max(1, Math.round(beatCount)), 1);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
