import { expect, test } from 'vitest';
import { matchesBoardName } from './matchesBoardName';

test.each([
  ['client a ', 'Client A', true],
  ["Mira's cafe", 'Mira’s café 🚀', true],
  ['🚀', '🚀', true],
  ['Client', 'Client A', false],
  ['', '🚀', false],
])('matchesBoardName(%j, %j) is %s', (typedName, boardName, expectedResult) => {
  expect(matchesBoardName(typedName, boardName)).toBe(expectedResult);
});
