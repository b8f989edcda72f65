import { expect, test } from 'vitest';
import { BOARD_ID, buildBoard, buildDataset, buildTask, createTestId, NOW, runMutation } from '../../test/builders';
import { sortByPosition } from '../common/positions';
import type { Dataset } from '../sync/Dataset';
import { getChecklistProgress } from './checklistProgress';
import type { ChecklistItem } from './checklistSchemas';

const LATER = '2027-01-12T10:00:00.000Z';

const task = buildTask();
const reference = { boardId: BOARD_ID, taskId: task.id };

function buildItem(text: string, position: number): ChecklistItem {
  return { ...reference, id: createTestId(), text, done: false, position, updatedAt: NOW };
}

const itemA = buildItem('A', 1000);
const itemB = buildItem('B', 2000);
const itemC = buildItem('C', 3000);
const itemAReference = { ...reference, itemId: itemA.id };

function buildChecklist(checklistItems = [itemA, itemB, itemC]): Dataset {
  return buildDataset({ tasks: [task], checklistItems });
}

function listTexts(data: Dataset): string[] {
  return sortByPosition(data.checklistItems.listAll()).map((item) => item.text);
}

function createItem(data: Dataset, text: string): void {
  runMutation(data, { type: 'createChecklistItem', args: { ...reference, itemId: createTestId(), text } });
}

test('createChecklistItem appends the item', () => {
  const data = buildChecklist();

  createItem(data, 'D');

  expect(listTexts(data)).toEqual(['A', 'B', 'C', 'D']);
});

test('createChecklistItem rejects the 501st item', () => {
  const data = buildChecklist(Array.from({ length: 500 }, (_, index) => buildItem('A', index)));

  expect(() => createItem(data, 'D')).toThrow(expect.objectContaining({ code: 'row_limit' }));
});

test('createChecklistItem rejects an item on an archived board', () => {
  const data = buildChecklist();
  data.boards.set(buildBoard({ archived: true }));

  expect(() => createItem(data, 'D')).toThrow(expect.objectContaining({ code: 'board_archived' }));
});

test('checking an item raises doneCount', () => {
  const data = buildChecklist();

  runMutation(data, { type: 'updateChecklistItem', args: { ...itemAReference, done: true } });

  expect(getChecklistProgress(data, task.id)).toEqual({ doneCount: 1, itemCount: 3 });
});

test('updateChecklistItem merges an earlier check with a later rename', () => {
  const data = buildChecklist();
  runMutation(data, { type: 'updateChecklistItem', args: { ...itemAReference, text: 'Z' } }, { writeTime: LATER });

  runMutation(data, { type: 'updateChecklistItem', args: { ...itemAReference, done: true } });

  expect(data.checklistItems.get(itemA.id)).toMatchObject({ text: 'Z', done: true });
});

test.each([
  { placement: 'after previousItemId', neighbors: { previousItemId: itemB.id }, expected: ['B', 'A', 'C'] },
  {
    placement: 'before nextItemId if previousItemId is gone',
    neighbors: { previousItemId: createTestId(), nextItemId: itemC.id },
    expected: ['B', 'A', 'C'],
  },
  { placement: 'last without neighbors', neighbors: {}, expected: ['B', 'C', 'A'] },
])('reorderChecklistItem puts the item $placement', ({ neighbors, expected }) => {
  const data = buildChecklist();

  runMutation(data, { type: 'reorderChecklistItem', args: { ...itemAReference, ...neighbors } });

  expect(listTexts(data)).toEqual(expected);
});

test('deleteChecklistItem removes only that item', () => {
  const data = buildChecklist();

  runMutation(data, { type: 'deleteChecklistItem', args: itemAReference });

  expect(listTexts(data)).toEqual(['B', 'C']);
});

test('deleteChecklistItem rejects an item of another task', () => {
  const data = buildChecklist();
  const otherTask = buildTask();
  data.tasks.set(otherTask);
  const args = { ...itemAReference, taskId: otherTask.id };

  expect(() => runMutation(data, { type: 'deleteChecklistItem', args })).toThrow(
    expect.objectContaining({ code: 'item_not_found' }),
  );
});
