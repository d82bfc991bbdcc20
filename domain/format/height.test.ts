import { convertToHeightCm, formatHeight } from './height';

it('converts feet and inches to centimetres', () => {
  expect(convertToHeightCm({ feet: 5, inches: 11 })).toBeCloseTo(180.34);
});

it.each([
  [180.34, 'metric', '180 cm'],
  [180, 'imperial', '5 ft 11 in'],
  [182.5, 'imperial', '6 ft 0 in'],
])('formats %d cm in %s units as %s', (heightCm, units, expected) => {
  expect(formatHeight(heightCm, units)).toBe(expected);
});
