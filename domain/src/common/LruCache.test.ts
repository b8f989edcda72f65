import { expect, test } from 'vitest';
import { LruCache } from './LruCache';

test.each([
  { usedKeys: ['a', 'b'], expectedValue: 'cached' },
  { usedKeys: ['a', 'b', 'c'], expectedValue: 'computed again' },
  { usedKeys: ['a', 'b', 'a', 'c'], expectedValue: 'cached' },
])('after $usedKeys in a cache of size 2, the value of a is $expectedValue', ({ usedKeys, expectedValue }) => {
  const cache = new LruCache<string>(2);
  usedKeys.forEach((key) => cache.getValue(key, () => 'cached'));

  const value = cache.getValue('a', () => 'computed again');

  expect(value).toBe(expectedValue);
});
