import { expect, test } from 'vitest';
import { buildComment } from '../../test/buildComment';
import {
  BOARD_ID,
  buildDataset,
  buildTask,
  buildUser,
  createTestId,
  MEMBER_ID,
  NOW,
  OWNER_ID,
} from '../../test/builders';
import { buildMember } from '../boards/members';
import { listEditedCommentDrafts, listNewCommentDrafts } from './commentNotifications';

const author = buildMember(BOARD_ID, buildUser({ id: createTestId() }), 'member', NOW);
const formerMember = { ...buildMember(BOARD_ID, buildUser({ id: createTestId() }), 'member', NOW), leftAt: NOW };

/** The owner created the task, and a third member comments on it. */
function listDraftsForComment(text: string, assigneeId: string | null = null) {
  const task = buildTask({ assigneeId });
  const data = buildDataset({ members: [author, formerMember], tasks: [task] });
  return listNewCommentDrafts(data, buildComment(task, { authorId: author.userId, text }));
}

test('a comment notifies the creator and the assignee', () => {
  expect(listDraftsForComment('Done?', MEMBER_ID)).toMatchObject([
    { kind: 'comment', userId: OWNER_ID },
    { kind: 'comment', userId: MEMBER_ID },
  ]);
});

test('a mention notifies a member who is neither creator nor assignee', () => {
  expect(listDraftsForComment(`<@${MEMBER_ID}>`)).toMatchObject([
    { kind: 'comment', userId: OWNER_ID },
    { kind: 'mention', userId: MEMBER_ID },
  ]);
});

test('a mentioned creator gets only the mention', () => {
  expect(listDraftsForComment(`<@${OWNER_ID}> <@${OWNER_ID}>`)).toMatchObject([{ kind: 'mention', userId: OWNER_ID }]);
});

test.each([
  ['the author', author.userId],
  ['a former member', formerMember.userId],
])('a mention of %s does not notify them', (_case, userId) => {
  expect(listDraftsForComment(`<@${userId}>`)).toMatchObject([{ userId: OWNER_ID }]);
});

test('updateComment notifies only the newly mentioned member', () => {
  const comment = buildComment(buildTask(), { authorId: author.userId, text: `<@${OWNER_ID}>` });
  const data = buildDataset({ members: [author], comments: [comment] });

  const drafts = listEditedCommentDrafts(data, { ...comment, text: `<@${OWNER_ID}> <@${MEMBER_ID}>` });

  expect(drafts).toMatchObject([{ kind: 'mention', userId: MEMBER_ID }]);
});
