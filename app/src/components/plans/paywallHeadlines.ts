import { PLAN_LIMITS, type Plan, type PlanLimitCode } from '@weeklane/domain';
import type { BillingState } from '../../hooks/plans/useBilling';
import { formatByteCount } from '../../services/formatting/formatByteCount';

export interface PaywallHeadline {
  title: string;
  message: string;
}

interface PaywallContext {
  plan: Plan;
  billingState: BillingState;
  limitCode?: PlanLimitCode;
  /** True when the exceeded storage is that of another board owner. */
  isOwnerLimit?: boolean;
}

const { free, pro } = PLAN_LIMITS;

const PLAN_HEADLINES: Record<Plan, PaywallHeadline> = {
  free: { title: 'More room with Pro', message: 'Unlimited boards, bigger teams and space for larger files.' },
  pro: { title: 'You’re on Pro', message: 'You have unlimited boards, bigger teams and space for larger files.' },
};

const FREE_LIMIT_HEADLINES: Record<PlanLimitCode, PaywallHeadline> = {
  board_limit: {
    title: 'Room for every project',
    message: `You’re using all ${free.maxActiveBoards} boards on Free. Get Pro, or archive boards until fewer than ${free.maxActiveBoards} are active.`,
  },
  member_limit: {
    title: 'Room for the whole team',
    message: `A board has up to ${free.maxMembersPerBoard} members on Free. Get Pro, or remove someone to make room.`,
  },
  attachment_size_limit: {
    title: 'That file is too large',
    message: `Files can be up to ${formatByteCount(free.maxAttachmentBytes)} on Free. Get Pro to attach files of up to ${formatByteCount(pro.maxAttachmentBytes)}.`,
  },
  storage_limit: {
    title: 'Room for every file',
    message: `That file doesn’t fit in the ${formatByteCount(free.maxStorageBytes)} of storage on Free. Get Pro, or remove some files to make room. Files on recently deleted tasks count too.`,
  },
};

/** Pro has no board limit. */
const PRO_LIMIT_HEADLINES: Partial<Record<PlanLimitCode, PaywallHeadline>> = {
  member_limit: {
    title: 'This board is full',
    message: `A board has up to ${pro.maxMembersPerBoard} members on Pro. Remove someone to make room.`,
  },
  attachment_size_limit: {
    title: 'That file is too large',
    message: `Files can be up to ${formatByteCount(pro.maxAttachmentBytes)} on Pro. Attach a smaller one, or add a link to it.`,
  },
  storage_limit: {
    title: 'Your storage is full',
    message: `That file doesn’t fit in the ${formatByteCount(pro.maxStorageBytes)} of storage on Pro. Remove some files to make room. Files on recently deleted tasks count too.`,
  },
};

const OWNER_STORAGE_HEADLINE: PaywallHeadline = {
  title: 'The board’s storage is full',
  message: 'The board owner’s plan sets how much it can store. Remove some files, or ask them to make room.',
};

export function getPaywallHeadline({ plan, billingState, limitCode, isOwnerLimit }: PaywallContext): PaywallHeadline {
  if (billingState.status === 'completed' && billingState.plan === 'pro') {
    return { ...PLAN_HEADLINES.pro, title: billingState.action === 'purchase' ? 'Welcome to Pro' : 'Pro is restored' };
  }
  if (isOwnerLimit) {
    return OWNER_STORAGE_HEADLINE;
  }
  const limitHeadlines = plan === 'pro' ? PRO_LIMIT_HEADLINES : FREE_LIMIT_HEADLINES;
  return (limitCode && limitHeadlines[limitCode]) ?? PLAN_HEADLINES[plan];
}
