import {
  formatClock,
  formatLongClock,
  formatMinutes,
  parseClockS,
} from './time';

it.each([
  [0, '0:00'],
  [201, '3:21'],
  [299.6, '5:00'],
  [3599.7, '1:00:00'],
  [6500, '1:48:20'],
])('formatClock(%d) is %s', (durationS, expected) => {
  expect(formatClock(durationS)).toBe(expected);
});

it('formatLongClock keeps a zero hour', () => {
  expect(formatLongClock(3000)).toBe('0:50:00');
});

it.each([
  [1920, '32\u00A0min'],
  [3590, '1\u00A0h'],
  [6500, '1\u00A0h\u00A048\u00A0min'],
])('formatMinutes(%d) is %s', (durationS, expected) => {
  expect(formatMinutes(durationS)).toBe(expected);
});

describe('parseClockS', () => {
  it.each([
    ['50:00', 3000],
    ['0:50:00', 3000],
    ['50', 3000],
    ['90:30', 5430],
    ['1.45.00', 6300],
  ])('reads "%s" as %d s', (text, expectedS) => {
    expect(parseClockS(text)).toBe(expectedS);
  });

  it.each(['', '0:00', '50:75', '50.5', '1:2:3:4', '50 min'])(
    'rejects "%s"',
    text => {
      expect(parseClockS(text)).toBeNull();
    },
  );
});
