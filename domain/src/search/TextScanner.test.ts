import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TextScanner } from './TextScanner';

// With two letters, a query often extends the previous one.
const letter = fc.constantFrom('a', 'b');
const textLists = fc.array(fc.string({ unit: letter, maxLength: 6 }), { minLength: 5, maxLength: 20 });
const queries = fc.record({
  terms: fc.array(fc.string({ unit: letter, minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 2 }),
  maxCount: fc.integer({ min: 1, max: 5 }),
  excludedLength: fc.nat(6),
});

test('each query in a sequence finds the same items as a full scan', () => {
  const property = fc.property(textLists, fc.array(queries), (texts, querySequence) => {
    const scanner = new TextScanner(texts, (text) => text);
    for (const { terms, maxCount, excludedLength } of querySequence) {
      const isExcluded = (text: string) => text.length === excludedLength;
      const matchingTexts = texts.filter((text) => terms.every((term) => text.includes(term)) && !isExcluded(text));

      expect(scanner.findItems(terms, maxCount, isExcluded)).toEqual(matchingTexts.reverse().slice(0, maxCount));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
