import { calculateConsistency, createSwingMeasure } from './swingMeasure';

const SWINGS = [
  { backswingS: 0.7, downswingS: 0.2 },
  { backswingS: 0.75, downswingS: 0.25 },
  { backswingS: 0.8, downswingS: 0.3 },
];

describe('calculateConsistency', () => {
  it('returns 100 for identical swings', () => {
    expect(calculateConsistency(Array(3).fill(SWINGS[1]))).toBe(100);
  });

  it('uses the population standard deviation', () => {
    expect(calculateConsistency(SWINGS)).toBeCloseTo(91.84, 1);
  });
});

describe('createSwingMeasure', () => {
  const measure = createSwingMeasure({
    id: crypto.randomUUID(),
    createdAt: '2027-01-01T00:00:00.000Z',
    method: 'phone',
    kind: 'full',
    swings: SWINGS,
  });

  it('derives the ratio from the mean swing', () => {
    expect(measure.ratio).toBeCloseTo(3);
  });

  it('derives the BPM from the mean swing', () => {
    expect(measure.bpm).toBe(120);
  });
});
