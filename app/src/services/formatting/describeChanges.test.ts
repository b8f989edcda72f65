import type { MutationInput } from '@weeklane/domain';
import { expect, test } from 'vitest';
import type { Failure, QueueEntry } from '../../sync/queue/QueueEntry';
import { describeMutation, getUnsavedText } from './describeChanges';

const reference = { boardId: 'board-1', taskId: 'task-1' };

function buildEntry(input: MutationInput, failure: Failure): QueueEntry {
  const mutation = { ...input, id: 'mutation-1', updatedAt: '2027-01-12T09:00:00.000Z' };
  return { formatVersion: 1, id: 'entry-1', sequence: 1, mutation, subjectName: null, deletedRows: [], failure };
}

test('describeMutation names the fields of an update', () => {
  const description = describeMutation({ type: 'updateTask', args: { ...reference, title: 'Logo', dueAt: null } });

  expect(description).toBe('Task edited: title, due date');
});

test('getUnsavedText leaves out the fields that were not superseded', () => {
  const failure: Failure = { kind: 'superseded', fields: ['description'] };
  const rootEntry = buildEntry(
    { type: 'updateTask', args: { ...reference, title: 'Logo', description: 'In green' } },
    failure,
  );

  expect(getUnsavedText({ rootEntry, failure, dependentEntries: [] })).toBe('In green');
});

test('getUnsavedText includes the texts of dependent entries', () => {
  const failure: Failure = { kind: 'rejected', rootEntryId: 'entry-1', statusCode: 403, code: 'board_archived' };
  const rootEntry = buildEntry({ type: 'createTask', args: { ...reference, title: 'Logo' } }, failure);
  const itemEntry = buildEntry(
    { type: 'createChecklistItem', args: { ...reference, itemId: 'item-1', text: 'Sketch' } },
    failure,
  );

  expect(getUnsavedText({ rootEntry, failure, dependentEntries: [itemEntry] })).toBe('Logo\nSketch');
});
