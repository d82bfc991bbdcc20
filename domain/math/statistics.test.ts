import {
  calculateMedian,
  calculateQuantile,
  calculateStandardDeviation,
} from './statistics';

describe('calculateMedian', () => {
  it('returns the middle value in numeric order', () => {
    expect(calculateMedian([100, 9, 20])).toBe(20);
  });

  it('averages the two middle values of an even count', () => {
    expect(calculateMedian([4, 1, 2, 3])).toBe(2.5);
  });

  it('returns NaN for no values', () => {
    expect(calculateMedian([])).toBeNaN();
  });
});

describe('calculateQuantile', () => {
  it.each([
    [0, 9],
    [0.4, 20],
    [1, 100],
  ])('returns the value nearest to the fraction %d', (fraction, expected) => {
    expect(calculateQuantile([100, 9, 20], fraction)).toBe(expected);
  });

  it('returns 0 for no values', () => {
    expect(calculateQuantile([], 0.5)).toBe(0);
  });
});

describe('calculateStandardDeviation', () => {
  it('divides by the count of the values', () => {
    expect(calculateStandardDeviation([1, 5])).toBe(2);
  });
});
