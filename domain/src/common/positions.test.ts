import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignPosition, sortByPosition, type Positioned } from './positions';

const SIBLINGS = [
  { id: 'a', position: 1000 },
  { id: 'b', position: 2000 },
  { id: 'c', position: 4000 },
];

test.each([
  { previousId: 'a', nextId: 'c', expectedPosition: 1500 },
  { previousId: 'missing', nextId: 'c', expectedPosition: 3000 },
  { previousId: null, nextId: 'a', expectedPosition: 0 },
  { previousId: 'missing', nextId: 'missing', expectedPosition: 5000 },
])(
  'assignPosition after $previousId and before $nextId returns $expectedPosition',
  ({ expectedPosition, ...neighbors }) => {
    expect(assignPosition(SIBLINGS, { ...neighbors, fallbackEdge: 'last' }).position).toBe(expectedPosition);
  },
);

test('assignPosition renumbers in steps of 1000 when the gap is below 1e-6', () => {
  const siblings = [
    { id: 'a', position: 1 },
    { id: 'b', position: 1.0000009 },
  ];

  const assignment = assignPosition(siblings, { previousId: 'a', fallbackEdge: 'last' });

  expect(assignment).toEqual({
    position: 2000,
    renumberedSiblings: [
      { id: 'a', position: 1000 },
      { id: 'b', position: 3000 },
    ],
  });
});

test('sortByPosition orders equal positions by id', () => {
  const rows = sortByPosition([
    { id: 'b', position: 1 },
    { id: 'a', position: 1 },
  ]);

  expect(rows.map((row) => row.id)).toEqual(['a', 'b']);
});

test('any sequence of insertions keeps the order of an array', () => {
  const property = fc.property(fc.array(fc.nat(1), { minLength: 80, maxLength: 120 }), (previousIndexes) => {
    const expectedIds = ['a', 'b', 'c'];
    let rows: Positioned[] = SIBLINGS;
    for (const [step, previousIndex] of previousIndexes.entries()) {
      const { position, renumberedSiblings } = assignPosition(rows, {
        previousId: expectedIds[previousIndex],
        fallbackEdge: 'last',
      });
      rows = [...(renumberedSiblings.length > 0 ? renumberedSiblings : rows), { id: String(step), position }];
      expectedIds.splice(previousIndex + 1, 0, String(step));
    }
    expect(sortByPosition(rows).map((row) => row.id)).toEqual(expectedIds);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});
