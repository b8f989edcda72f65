import { fetchSubscription, submitPlanClaim } from '@weeklane/app/src/services/api/planApi';
import { createBillingServices } from '@weeklane/app/src/services/billing/createBillingServices';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import type { Subscription } from '@weeklane/domain';
import { describe, expect, test } from 'vitest';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { rejectingPurchaseVerifier } from './PurchaseVerifier';
import { saveSubscription } from './subscriptions';

const acceptingServer = await startServerForFile();
const rejectingServer = await startServerForFile({ services: { purchaseVerifier: rejectingPurchaseVerifier } });

const PRO_SUBSCRIPTION: Subscription = { plan: 'pro', proExpiresAt: '2999-01-01T00:00:00.000Z' };

async function signUpWithOperatorPro(): Promise<TestUser> {
  const user = await TestUser.signUp(rejectingServer.url);
  await runSyncTransaction(rejectingServer.context, (transaction) =>
    saveSubscription(transaction, user.id, PRO_SUBSCRIPTION),
  );
  return user;
}

describe('with an accepting verifier', () => {
  test('a claim reaches a device in its next pull', async () => {
    const user = await TestUser.signUp(acceptingServer.url);
    const { cursor } = await user.pullPage();

    await submitPlanClaim(user.api, PRO_SUBSCRIPTION);

    expect((await user.pullPage(cursor)).changes.users).toMatchObject([PRO_SUBSCRIPTION]);
  });

  test('a free claim is stored without proExpiresAt', async () => {
    const user = await TestUser.signUp(acceptingServer.url);

    const subscription = await submitPlanClaim(user.api, { ...PRO_SUBSCRIPTION, plan: 'free' });

    expect(subscription).toEqual({ plan: 'free', proExpiresAt: null });
  });
});

describe('with the production services', () => {
  test('a user cannot grant themselves Pro', async () => {
    const user = await TestUser.signUp(rejectingServer.url);

    const request = submitPlanClaim(user.api, { ...PRO_SUBSCRIPTION, receipt: 'unverifiable' });

    await expect(request).rejects.toMatchObject({ statusCode: 403, code: 'purchase_not_verified' });
    expect(await fetchSubscription(user.api)).toEqual({ plan: 'free', proExpiresAt: null });
  });

  test.each<Subscription>([
    { plan: 'pro', proExpiresAt: '2999-06-01T00:00:00.000Z' },
    { plan: 'pro', proExpiresAt: null },
    { plan: 'free', proExpiresAt: null },
  ])('a claim of plan=$plan proExpiresAt=$proExpiresAt leaves an operator-set Pro unchanged', async (claim) => {
    const user = await signUpWithOperatorPro();

    await expect(submitPlanClaim(user.api, claim)).rejects.toMatchObject({ statusCode: 403 });

    expect(await fetchSubscription(user.api)).toEqual(PRO_SUBSCRIPTION);
  });

  test('the result of restore is accepted for an operator-set Pro', async () => {
    const user = await signUpWithOperatorPro();

    const claim = await createBillingServices().createBillingService(user.api).restore();

    expect(await submitPlanClaim(user.api, claim)).toEqual(PRO_SUBSCRIPTION);
  });

  test('purchase rejects with store_unavailable', async () => {
    const user = await TestUser.signUp(rejectingServer.url);

    const purchase = createBillingServices().createBillingService(user.api).purchase('pro');

    await expect(purchase).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});
