import { DomainError } from '../common/DomainError';
import type { Dataset } from '../sync/Dataset';
import type { Plan } from '../users/userSchemas';
import type { Subscription } from './planSchemas';

export const BYTES_PER_MEGABYTE = 1_000_000;

export interface PlanLimits {
  maxActiveBoards: number;
  maxMembersPerBoard: number;
  maxAttachmentBytes: number;
  maxStorageBytes: number;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: {
    maxActiveBoards: 3,
    maxMembersPerBoard: 5,
    maxAttachmentBytes: 10 * BYTES_PER_MEGABYTE,
    maxStorageBytes: 100 * BYTES_PER_MEGABYTE,
  },
  pro: {
    maxActiveBoards: Infinity,
    maxMembersPerBoard: 50,
    maxAttachmentBytes: 100 * BYTES_PER_MEGABYTE,
    maxStorageBytes: 10_000 * BYTES_PER_MEGABYTE,
  },
};

const LIMIT_NAMES_BY_CODE = {
  board_limit: 'maxActiveBoards',
  member_limit: 'maxMembersPerBoard',
  attachment_size_limit: 'maxAttachmentBytes',
  storage_limit: 'maxStorageBytes',
} as const;

export type PlanLimitCode = keyof typeof LIMIT_NAMES_BY_CODE;

export function isPlanLimitCode(code: string): code is PlanLimitCode {
  return code in LIMIT_NAMES_BY_CODE;
}

export function isSameSubscription(left: Subscription, right: Subscription): boolean {
  return left.plan === right.plan && left.proExpiresAt === right.proExpiresAt;
}

/** Pro without `proExpiresAt` never lapses. */
export function getEffectivePlan({ plan, proExpiresAt }: Subscription, now: string): Plan {
  return proExpiresAt !== null && proExpiresAt <= now ? 'free' : plan;
}

/** Throws a 402 DomainError. `requestedTotal` includes what is about to be added. */
export function assertPlanLimit(code: PlanLimitCode, plan: Plan, requestedTotal: number): void {
  const limitName = LIMIT_NAMES_BY_CODE[code];
  const limit = PLAN_LIMITS[plan][limitName];
  if (requestedTotal > limit) {
    throw new DomainError(402, code, `requestedTotal=${requestedTotal} exceeds ${limitName}=${limit} of plan=${plan}`);
  }
}

export function countActiveOwnedBoards(data: Dataset, ownerId: string): number {
  return data.boards.listAll().filter((board) => board.ownerId === ownerId && !board.archived).length;
}

/** A device holds only its own `users` row, so another owner's limit is checked by the server alone. */
export function assertCanOwnAnotherBoard(data: Dataset, ownerId: string, now: string): void {
  const owner = data.users.get(ownerId);
  if (owner) {
    assertPlanLimit('board_limit', getEffectivePlan(owner, now), countActiveOwnedBoards(data, ownerId) + 1);
  }
}
