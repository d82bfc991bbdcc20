import { formatCount, parseDecimal } from './numbers';

it.each([
  [0, '0 songs'],
  [1, '1 song'],
  [1200, '1,200 songs'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'song')).toBe(expected);
});

describe('parseDecimal', () => {
  it.each([
    ['10.5', 10.5],
    ['10,5', 10.5],
    [' 10. ', 10],
    [',8', 0.8],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '.', '-1', '1e3', '1,000.5', '10 km'])('rejects "%s"', text => {
    expect(parseDecimal(text)).toBeNull();
  });
});
