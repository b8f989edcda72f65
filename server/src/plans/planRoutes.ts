import { planClaimSchema, subscriptionSchema } from '@weeklane/domain';
import type { Api } from '../http/createApi';
import type { ServerContext } from '../ServerContext';
import { getUser } from '../users/accounts';
import { applyPlanClaim } from './subscriptions';

export function registerPlanRoutes(api: Api, context: ServerContext): void {
  const response = { 200: subscriptionSchema };

  api.get('/me/plan', { schema: { summary: 'Read the plan', response } }, async ({ session }) => {
    const { plan, proExpiresAt } = await getUser(context.database, session.userId);
    return { plan, proExpiresAt };
  });

  api.post(
    '/me/plan',
    { schema: { summary: 'Submit the result of a purchase or a restore', body: planClaimSchema, response } },
    ({ session, body }) => applyPlanClaim(context, session.userId, body),
  );
}
