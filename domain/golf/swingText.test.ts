import { describePresetDifference, describeRhythm } from './swingText';

describe('describeRhythm', () => {
  it('counts the beats from takeaway to impact', () => {
    expect(
      describeRhythm({ kind: 'full', backswingS: 0.8, downswingS: 0.27 }),
    ).toBe('Start on a beat. Impact is 2 beats later.');
  });

  it('reports that a swing under 0.30 s is shorter than any beat', () => {
    expect(
      describeRhythm({ kind: 'full', backswingS: 0.15, downswingS: 0.1 }),
    ).toContain('shorter than the fastest beat');
  });
});

describe('describePresetDifference', () => {
  it.each([
    [1.08, 'Your swing is 0.01 s slower than the preset.'],
    [0.9, 'Your swing is 0.03 s quicker than the preset.'],
    [1.072, 'Your swing matches the preset.'],
  ])('describes %f s', (durationS, expectedText) => {
    expect(describePresetDifference(durationS, 'full')).toBe(expectedText);
  });
});
