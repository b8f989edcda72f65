import { randomUUID } from 'node:crypto';
import type { MutationArgs, TaskReference } from '@weeklane/domain';
import type { TestUser } from './TestUser';

/** Returns the comment's reference. `text` is encoded: a mention is `<@userId>`. */
export async function addComment(
  user: TestUser,
  task: TaskReference,
  text: string,
): Promise<MutationArgs['deleteComment']> {
  const reference = { ...task, commentId: randomUUID() };
  await user.applyMutations({ type: 'createComment', args: { ...reference, text } });
  return reference;
}
