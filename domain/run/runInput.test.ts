import { findGoalError, parseDistanceM } from './runInput';

describe('parseDistanceM', () => {
  it.each([
    ['10,5', 'metric', 10_500],
    ['10.5', 'metric', 10_500],
    ['1', 'imperial', 1609.344],
  ])('reads "%s" in %s units as %d m', (text, units, expectedM) => {
    expect(parseDistanceM(text, units)).toBe(expectedM);
  });

  it('rejects 0', () => {
    expect(parseDistanceM('0', 'metric')).toBeNull();
  });
});

describe('findGoalError', () => {
  it('accepts 10 km in 50 minutes', () => {
    expect(findGoalError(10_000, 3000)).toBeNull();
  });

  it.each([
    [21_097, 105, 'Too fast'],
    [5000, 20 * 3600, 'Too slow'],
    [160_000, 25 * 3600, '24 hours'],
  ])('rejects %d m in %d s', (distanceM, goalTimeS, expectedText) => {
    expect(findGoalError(distanceM, goalTimeS)).toContain(expectedText);
  });
});
