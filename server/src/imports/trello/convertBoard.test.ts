import { buildTrelloComment, buildTrelloExport, type TrelloExportFields } from '@weeklane/dev/testing/trelloExports';
import { expect, test } from 'vitest';
import { convertBoard, type BoardDraft } from './convertBoard';
import { parseTrelloExport } from './parseTrelloExport';

async function convertExport(fields: TrelloExportFields): Promise<BoardDraft> {
  return convertBoard(await parseTrelloExport(buildTrelloExport(fields)));
}

test('tasks are ordered by list position, then by card position', async () => {
  const { tasks } = await convertExport({
    lists: [{ pos: 2 }, { pos: 1 }],
    cards: [
      { name: 'Third', pos: 20 },
      { name: 'Second', pos: 3 },
      { name: 'First', idList: 'list2', pos: 99 },
    ],
  });

  expect(tasks.map((task) => task.fields.title)).toEqual(['First', 'Second', 'Third']);
});

test('archived cards and the cards of archived lists are skipped and reported', async () => {
  const board = await convertExport({ lists: [{}, { closed: true }], cards: [{ closed: true }, { idList: 'list2' }] });

  expect(board.tasks).toEqual([]);
  expect(board.warnings).toEqual(['2 archived cards stayed behind: only open cards in open lists come in.']);
});

test('labels and attachment links follow the description', async () => {
  const labels = [{ name: 'Design' }, { name: '', color: 'green' }];
  const attachments = [{ name: 'Brief', url: 'https://example.com/brief' }];

  const { tasks } = await convertExport({ cards: [{ desc: 'Two sizes', labels, attachments }] });

  expect(tasks[0]?.fields.description).toBe(
    'Two sizes\n\nLabels: Design, green\n\nAttachments:\nBrief: https://example.com/brief',
  );
});

test('items of several checklists are prefixed with the name of their checklist', async () => {
  const { tasks } = await convertExport({
    checklists: [
      { name: 'Print', pos: 2, checkItems: [{ name: 'CMYK', state: 'incomplete' }] },
      { name: 'Web', pos: 1, checkItems: [{ name: 'SVG', state: 'complete' }] },
    ],
  });

  expect(tasks[0]?.checklistItems).toEqual([
    { text: 'Web: SVG', done: true },
    { text: 'Print: CMYK', done: false },
  ]);
});

test('a long title is kept whole in the description', async () => {
  const { tasks } = await convertExport({ cards: [{ name: 'a'.repeat(141) }] });

  expect(tasks[0]?.fields).toMatchObject({ title: `${'a'.repeat(139)}…`, description: 'a'.repeat(141) });
});

test('a long checklist item is kept whole in the description', async () => {
  const { tasks } = await convertExport({ checklists: [{ checkItems: [{ name: 'a'.repeat(201) }] }] });

  expect(tasks[0]?.fields.description).toBe(`Checklist items in full:\n${'a'.repeat(201)}`);
});

test('a long description keeps its labels and continues in a comment', async () => {
  const { tasks } = await convertExport({ cards: [{ desc: 'a'.repeat(5000), labels: [{ name: 'UI' }] }] });

  expect(tasks[0]).toMatchObject({
    fields: { description: `${'a'.repeat(4987)}…\n\nLabels: UI` },
    comments: [{ text: `Description, continued:\n…${'a'.repeat(13)}` }],
  });
});

test.each<[string, TrelloExportFields]>([
  ['The title of “aaa', { cards: [{ name: 'a'.repeat(141) }] }],
  ['The description of “Logo” was shortened.', { cards: [{ desc: 'a'.repeat(5001) }] }],
  ['Long comments on “Logo” were split', { actions: [buildTrelloComment('a'.repeat(5001))] }],
  ['The board’s name was shortened', { name: 'a'.repeat(61) }],
  ['The due date of “Logo” couldn’t be read', { cards: [{ due: 'next week' }] }],
  ['Older comments on “Logo” aren’t in the file', { cards: [{ badges: { comments: 1 } }] }],
  ['The last checklist items on “Logo”', { checklists: [{ checkItems: Array(501).fill({ name: 'SVG' }) }] }],
  ['1 open card stayed behind', { cards: [{ idList: 'missing' }] }],
  ['The title was missing', { cards: [{ name: ' ' }] }],
])('the only warning starts with: %s', async (expectedText, fields) => {
  const { warnings } = await convertExport(fields);

  expect(warnings).toEqual([expect.stringContaining(expectedText)]);
});

test('a warning names two cards and counts the others', async () => {
  const cards = ['A', 'B', 'C', 'D'].map((name) => ({ name, start: '2024-03-01T09:00:00.000Z' }));

  const { warnings } = await convertExport({ cards });

  expect(warnings).toEqual(['The start date of “A”, “B” and 2 more cards was left out: tasks have only a due date.']);
});

test('a board with more cards than tasksPerBoard is rejected', async () => {
  const cards = Array.from({ length: 20_001 }, () => ({}));

  await expect(convertExport({ cards })).rejects.toThrow('This board has more than 20,000 open cards.');
});

test('a board with more than 200,000 checklist items is rejected', async () => {
  const cards = Array.from({ length: 401 }, (_, index) => ({ id: `card${index}` }));
  const checkItems = Array.from({ length: 500 }, () => ({ name: 'Item' }));
  const checklists = cards.map((card) => ({ idCard: card.id, checkItems }));

  await expect(convertExport({ cards, checklists })).rejects.toThrow('more than 200,000 checklist items');
});
