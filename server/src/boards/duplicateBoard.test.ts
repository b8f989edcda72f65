import { randomUUID } from 'node:crypto';
import { addChecklistItems } from '@weeklane/dev/testing/addChecklistItems';
import { createBoards } from '@weeklane/dev/testing/createBoards';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { openDevice, startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import type { MutationInput } from '@weeklane/domain';
import { assert, expect, test } from 'vitest';

const server = await startServerForFile();

function buildDuplicateMutation(sourceBoardId: string, boardId: string = randomUUID()): MutationInput {
  return { type: 'duplicateBoard', args: { boardId, sourceBoardId, name: 'Client B' } };
}

test('the server copies the tasks with their checklists', async () => {
  const { owner, member, boardId, task } = await createTeam(server.url);
  await addChecklistItems(owner, task, ['Proofread']);
  const copyId = randomUUID();

  await member.applyMutations(buildDuplicateMutation(boardId, copyId));

  const data = await member.downloadData();
  expect(data.tasks.listBy('boardId', copyId)).toMatchObject([{ title: 'Send draft', assigneeId: member.id }]);
  expect(data.checklistItems.listBy('boardId', copyId)).toMatchObject([{ text: 'Proofread' }]);
});

test('other members of the source board do not receive the copy', async () => {
  const { owner, member, boardId } = await createTeam(server.url);

  await member.applyMutations(buildDuplicateMutation(boardId));

  expect((await owner.downloadData()).boards.listAll()).toMatchObject([{ name: 'Client A' }]);
});

test('a deleted task is not copied', async () => {
  const { owner, boardId, task } = await createTeam(server.url);
  await addChecklistItems(owner, task, ['Proofread']);

  await owner.applyMutations({ type: 'deleteTask', args: task }, buildDuplicateMutation(boardId));

  expect((await owner.downloadData()).tasks.listAll()).toEqual([]);
});

test('a copy counts against the board limit', async () => {
  const { owner, boardId } = await createTeam(server.url);
  await createBoards(owner, 2);

  const results = await owner.pushMutations(buildDuplicateMutation(boardId));

  expect(results).toMatchObject([{ statusCode: 402, error: { code: 'board_limit' } }]);
});

test('an offline update of a copied task reaches the same row on the server', async () => {
  const { owner, boardId } = await createTeam(server.url);
  const device = await openDevice(owner);
  const copyId = randomUUID();
  device.goOffline();
  await device.applyMutations(buildDuplicateMutation(boardId, copyId));
  const [copiedTask] = device.data.tasks.listBy('boardId', copyId);
  assert(copiedTask, `boardId=${copyId} has no task on the device`);
  await device.applyMutations({ type: 'updateTask', args: { boardId: copyId, taskId: copiedTask.id, title: 'Brief' } });

  await device.goOnline();

  const { tasks } = await owner.downloadData();
  expect(tasks.listBy('boardId', copyId)).toMatchObject([{ id: copiedTask.id, title: 'Brief' }]);
});

test('a rejected copy and its later mutations are one failed change', async () => {
  const { owner, boardId } = await createTeam(server.url);
  const device = await openDevice(owner);
  const copyId = randomUUID();
  device.goOffline();
  await device.applyMutations(buildDuplicateMutation(boardId, copyId), {
    type: 'createTask',
    args: { boardId: copyId, taskId: randomUUID(), title: 'Brief' },
  });
  await createBoards(owner, 2);

  await device.goOnline();

  expect(device.getStatus().failedChanges).toMatchObject([
    { failure: { code: 'board_limit' }, dependentEntries: [{ mutation: { type: 'createTask' } }] },
  ]);
});
