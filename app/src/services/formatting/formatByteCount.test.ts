import { expect, test } from 'vitest';
import { formatByteCount } from './formatByteCount';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1500, '1.5 kB'],
  [248_400, '248 kB'],
  [999_999, '1 MB'],
  [15_000_000, '15 MB'],
  [10_000_000_000, '10 GB'],
])('formatByteCount(%i) is %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
