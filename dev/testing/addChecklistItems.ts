import { randomUUID } from 'node:crypto';
import type { MutationInput, TaskReference } from '@weeklane/domain';
import type { TestUser } from './TestUser';

export function addChecklistItems(user: TestUser, task: TaskReference, texts: string[]): Promise<void> {
  return user.applyMutations(
    ...texts.map((text): MutationInput => ({
      type: 'createChecklistItem',
      args: { ...task, itemId: randomUUID(), text },
    })),
  );
}
