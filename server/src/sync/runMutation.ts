import { applyMutation, type Mutation, type MutationInput, type MutationType, type RuleResult } from '@weeklane/domain';
import { attachmentLoaders } from '../attachments/attachmentLoaders';
import { boardLoaders } from '../boards/boardLoaders';
import { commentLoaders } from '../comments/commentLoaders';
import { eventLoaders } from '../events/eventLoaders';
import { enqueueNotifications } from '../notifications/notificationDelivery';
import { notificationLoaders } from '../notifications/notificationLoaders';
import { checklistLoaders } from '../tasks/checklistLoaders';
import { taskLoaders } from '../tasks/taskLoaders';
import { userLoaders } from '../users/userLoaders';
import type { MutationLoaders } from './MutationLoaders';
import type { SyncTransaction } from './SyncTransaction';
import { writeRows } from './writeRows';

const loaders: MutationLoaders<MutationType> = {
  ...userLoaders,
  ...eventLoaders,
  ...boardLoaders,
  ...taskLoaders,
  ...checklistLoaders,
  ...attachmentLoaders,
  ...commentLoaders,
  ...notificationLoaders,
};

function loadMutationRows<Type extends MutationType>(
  transaction: SyncTransaction,
  actorId: string,
  mutation: MutationInput<Type>,
): Promise<void> {
  return loaders[mutation.type](transaction, actorId, mutation.args);
}

/** Loads, applies and stores one mutation, and enqueues its notifications. A rejection is thrown as a DomainError. */
export async function runMutation(
  transaction: SyncTransaction,
  actorId: string,
  mutation: Mutation,
): Promise<RuleResult> {
  await loadMutationRows(transaction, actorId, mutation);
  const { data, deletedRows, now } = transaction;
  const writeTime = mutation.updatedAt < now ? mutation.updatedAt : now;
  const context = { data, deletedRows, actorId, mutationId: mutation.id, writeTime, now };
  const result = applyMutation(context, mutation);
  writeRows(transaction, result.writes);
  enqueueNotifications(transaction, context, result.writes);
  return result;
}
