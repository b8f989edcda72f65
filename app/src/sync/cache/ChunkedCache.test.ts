import { randomUUID } from 'node:crypto';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { insertTasks } from '@weeklane/dev/testing/insertTasks';
import { openDevice, startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test, vi } from 'vitest';

const server = await startServerForFile();

async function createLargeBoard() {
  const team = await createTeam(server.url);
  const tasks = Array.from({ length: 1499 }, () => ({ description: '文'.repeat(5000) }));
  await insertTasks(server.context, team.owner.id, team.boardId, tasks);
  return team;
}

test('1,500 long tasks and 20 queued mutations survive an offline restart', async () => {
  const { owner, boardId } = await createLargeBoard();
  const device = await openDevice(owner);
  device.goOffline();
  for (let index = 0; index < 20; index += 1) {
    device.engine.mutate({ type: 'createTask', args: { boardId, taskId: randomUUID(), title: `Queued ${index}` } });
  }
  await device.engine.close();

  const restartedDevice = await openDevice(owner, { storage: device.storage, isOnline: false });

  expect(restartedDevice.data.tasks.listAll()).toHaveLength(1520);
  expect(restartedDevice.getStatus().pendingEntries).toHaveLength(20);
});

test('one mutation on a large board writes under 100,000 characters', async () => {
  const { owner, task } = await createLargeBoard();
  const device = await openDevice(owner);
  const multiSet = vi.spyOn(device.storage, 'multiSet');

  await device.applyMutations({ type: 'moveTask', args: { ...task, status: 'done' } });

  expect(multiSet.mock.calls.flat(3).join('').length).toBeLessThan(100_000);
});
