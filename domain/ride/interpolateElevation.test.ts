import { interpolateElevation } from './interpolateElevation';

const points = [
  { tS: 10, eleM: 100 },
  { tS: 20, eleM: 200 },
];

it.each([
  [0, 100],
  [15, 150],
  [20, 200],
  [30, 200],
])('returns the elevation at %d s', (timeS, expectedM) => {
  expect(interpolateElevation(points, timeS)).toBe(expectedM);
});
