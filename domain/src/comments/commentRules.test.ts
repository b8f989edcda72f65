import { expect, test } from 'vitest';
import { buildComment } from '../../test/buildComment';
import { BOARD_ID, buildBoard, buildDataset, buildTask, MEMBER_ID, runMutation } from '../../test/builders';

const LATER = '2027-01-12T10:00:00.000Z';

const task = buildTask();
const comment = buildComment(task);
const args = { boardId: BOARD_ID, taskId: task.id, commentId: comment.id, text: 'Changed' };

test('updateComment sets editedAt', () => {
  const data = buildDataset({ tasks: [task], comments: [comment] });

  runMutation(data, { type: 'updateComment', args }, { writeTime: LATER });

  expect(data.comments.get(comment.id)).toMatchObject({ text: 'Changed', editedAt: LATER });
});

test('updateComment loses to a later write', () => {
  const data = buildDataset({ tasks: [task], comments: [comment] });
  runMutation(data, { type: 'updateComment', args }, { writeTime: LATER });

  runMutation(data, { type: 'updateComment', args: { ...args, text: 'Stale' } });

  expect(data.comments.get(comment.id)).toMatchObject({ text: 'Changed', editedAt: LATER });
});

test.each(['updateComment', 'deleteComment'] as const)('%s rejects a board owner who is not the author', (type) => {
  const data = buildDataset({ tasks: [task], comments: [{ ...comment, authorId: MEMBER_ID }] });

  expect(() => runMutation(data, { type, args })).toThrow(/is not the author/);
});

test('createComment rejects a task of an archived board', () => {
  const data = buildDataset({ boards: [buildBoard({ archived: true })], tasks: [task] });

  expect(() => runMutation(data, { type: 'createComment', args })).toThrow(/is archived/);
});

test('createComment rejects comment 1,001 of a task', () => {
  const data = buildDataset({ tasks: [task], comments: Array.from({ length: 1000 }, () => buildComment(task)) });

  expect(() => runMutation(data, { type: 'createComment', args })).toThrow(/exceeds commentsPerTask=1000/);
});
