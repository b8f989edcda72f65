import { expect, test } from 'vitest';
import { getPaywallHeadline } from './paywallHeadlines';

test.each([
  ['free', 'attachment_size_limit', false, 'up to 10 MB on Free'],
  ['pro', 'attachment_size_limit', false, 'up to 100 MB on Pro'],
  ['free', 'board_limit', false, 'until fewer than 3 are active'],
  ['free', 'member_limit', false, 'up to 5 members on Free'],
  ['pro', 'storage_limit', false, '10 GB of storage on Pro'],
  ['free', 'storage_limit', true, 'The board owner’s plan sets'],
  ['pro', 'storage_limit', true, 'The board owner’s plan sets'],
] as const)('plan=%s limitCode=%s isOwnerLimit=%s says "%s"', (plan, limitCode, isOwnerLimit, expectedText) => {
  const { message } = getPaywallHeadline({ plan, limitCode, isOwnerLimit, billingState: { status: 'idle' } });

  expect(message).toContain(expectedText);
});
