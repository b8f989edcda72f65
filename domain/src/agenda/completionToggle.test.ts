import { expect, test } from 'vitest';
import { buildDataset, buildTask, runMutation } from '../../test/builders';
import { buildCompletionToggle } from './completionToggle';

test('undoMove returns a completed task to its position in its column', () => {
  const task = buildTask({ status: 'review', position: 2000 });
  const neighbors = [1000, 3000].map((position) => buildTask({ status: 'review', position }));
  const data = buildDataset({ tasks: [task, ...neighbors] });
  const { move, undoMove } = buildCompletionToggle(data, task);
  runMutation(data, { type: 'moveTask', args: move });

  runMutation(data, { type: 'moveTask', args: undoMove });

  expect(data.tasks.get(task.id)).toMatchObject({ status: 'review', position: 2000 });
});

test('a completed task reopens in the column that it came from', () => {
  const task = buildTask({ status: 'review' });
  const data = buildDataset({ tasks: [task] });
  runMutation(data, { type: 'moveTask', args: buildCompletionToggle(data, task).move });

  const { move } = buildCompletionToggle(data, { ...task, status: 'done' });

  expect(move.status).toBe('review');
});

test('a task that was created as done reopens in todo', () => {
  const task = buildTask({ status: 'done' });

  expect(buildCompletionToggle(buildDataset({ tasks: [task] }), task).move.status).toBe('todo');
});
