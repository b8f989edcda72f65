import {
  mutationRequestSchema,
  mutationResponseSchema,
  syncPageSchema,
  syncRequestSchema,
  type MutationResult,
} from '@weeklane/domain';
import type { FastifyReply } from 'fastify';
import type { Api } from '../http/createApi';
import type { ServerContext } from '../ServerContext';
import { pullChanges } from './pull/pullChanges';
import { pushMutation } from './pushMutation';

/** Holds a full batch of tasks with the longest descriptions. */
const MAX_MUTATION_BODY_BYTES = 8_000_000;

export function registerSyncRoutes(api: Api, context: ServerContext): void {
  /** Fastify sends a buffer as it is, so the response schema only documents the page. */
  async function sendPage(reply: FastifyReply, since?: string | null): Promise<void> {
    const pageJson = await pullChanges(context.pool, reply.request.session.userId, since);
    await reply.type('application/json; charset=utf-8').send(pageJson);
  }

  api.get(
    '/sync',
    { schema: { summary: 'Pull changes', querystring: syncRequestSchema, response: { 200: syncPageSchema } } },
    ({ query }, reply) => sendPage(reply, query.since),
  );

  api.post(
    '/sync',
    {
      schema: {
        summary: 'Pull changes with a long cursor',
        body: syncRequestSchema,
        response: { 200: syncPageSchema },
      },
    },
    ({ body }, reply) => sendPage(reply, body.since),
  );

  api.post(
    '/mutations',
    {
      bodyLimit: MAX_MUTATION_BODY_BYTES,
      schema: { summary: 'Push mutations', body: mutationRequestSchema, response: { 200: mutationResponseSchema } },
    },
    async ({ session, body }) => {
      const results: MutationResult[] = [];
      for (const mutation of body.mutations) {
        results.push(await pushMutation(context, session.userId, mutation));
      }
      return { results };
    },
  );
}
