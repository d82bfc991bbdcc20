import {
  calculateScalePosition,
  findNearestPreset,
  getPresetSwing,
} from './swingPresets';

describe('getPresetSwing', () => {
  it('splits the duration of a putt 2:1', () => {
    expect(getPresetSwing('smooth', 'putt')).toEqual({
      kind: 'putt',
      backswingS: expect.closeTo(0.8),
      downswingS: expect.closeTo(0.4),
    });
  });
});

describe('findNearestPreset', () => {
  it.each([
    [0.5, 'quick'],
    [1.07, 'tour'],
    [1.13, 'tour'],
    [1.14, 'smooth'],
  ])('maps %f s to %s', (durationS, expectedPreset) => {
    expect(findNearestPreset(durationS)).toBe(expectedPreset);
  });
});

describe('calculateScalePosition', () => {
  it('puts Tour near the centre', () => {
    expect(calculateScalePosition(1.07)).toBeCloseTo(0.5, 1);
  });

  it.each([
    [0.3, 0],
    [3, 1],
  ])('clamps %f s to %i', (durationS, expectedPosition) => {
    expect(calculateScalePosition(durationS)).toBe(expectedPosition);
  });
});
