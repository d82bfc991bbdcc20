import { formatHeight, parseHeightCm } from './height';

describe('parseHeightCm', () => {
  it.each([
    [{ centimetres: '180,5' }, 'metric', 180.5],
    [{ feet: '5', inches: '11' }, 'imperial', 180.34],
    [{ feet: '6', inches: '' }, 'imperial', 182.88],
  ])('reads %j', (text, units, expectedCm) => {
    expect(parseHeightCm(text, units)).toBeCloseTo(expectedCm);
  });

  it('rejects a height in metres', () => {
    expect(parseHeightCm({ centimetres: '1.80' }, 'metric')).toBeNull();
  });
});

it.each([
  [180.34, 'metric', '180 cm'],
  [180, 'imperial', '5 ft 11 in'],
  [182.5, 'imperial', '6 ft 0 in'],
])('formats %d cm in %s units as %s', (heightCm, units, expected) => {
  expect(formatHeight(heightCm, units)).toBe(expected);
});
