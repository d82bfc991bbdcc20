import { formatByteCount } from './formatByteCount';

it.each([
  [18, '1 KB'],
  [4_400_000, '4.2 MB'],
  [50 * 1024 ** 2, '50 MB'],
  [1024 ** 3, '1 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
