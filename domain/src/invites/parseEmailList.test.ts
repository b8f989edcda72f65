import { expect, test } from 'vitest';
import { parseEmailList } from './parseEmailList';

test.each([
  'jon@example.com, ada@example.com,',
  'jon@example.com ada@example.com',
  'Jon@Example.com;ada@example.com\njon@example.com',
  'Jon O. <jon@example.com>, Ada L. <ada@example.com>',
  'jon@example.com Ada L. <ada@example.com>',
])('parseEmailList finds two addresses in %j', (text) => {
  expect(parseEmailList(text)).toEqual({ emails: ['jon@example.com', 'ada@example.com'], invalidEntries: [] });
});

test('parseEmailList reports an entry that is not an address', () => {
  expect(parseEmailList('jon@example.com, ada@').invalidEntries).toEqual(['ada@']);
});
