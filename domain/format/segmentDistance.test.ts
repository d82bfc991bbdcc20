import { expect, it } from 'vitest';
import { formatSegmentDistance } from './segmentDistance';

it.each([
  [400, '400\u00a0m'],
  [800, '800\u00a0m'],
  [1600, '1.6\u00a0km'],
  [5000, '5\u00a0km'],
  [483, '0.3\u00a0mi'],
  [805, '0.5\u00a0mi'],
  [2012, '1.25\u00a0mi'],
])('formats %d m as %s', (distanceM, expectedText) => {
  expect(formatSegmentDistance(distanceM)).toBe(expectedText);
});
