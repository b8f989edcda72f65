import {
  authResponseSchema,
  codeRequestSchema,
  codeVerificationRequestSchema,
  codeVerificationResponseSchema,
  loginRequestSchema,
  signUpRequestSchema,
} from '@weeklane/domain';
import type { Api } from '../http/createApi';
import { NO_CONTENT_RESPONSE } from '../http/responseSchemas';
import type { ServerContext } from '../ServerContext';
import { requestEmailCode } from './emailCodes';
import { signInWithCode, signInWithPassword, signUp } from './signIn';

export function registerAuthRoutes(api: Api, context: ServerContext): void {
  const config = { isPublic: true, isLimitedByIp: true };

  api.post(
    '/auth/signup',
    {
      config,
      schema: { summary: 'Create an account', body: signUpRequestSchema, response: { 200: authResponseSchema } },
    },
    ({ body }) => signUp(context, body.email, body.password),
  );

  api.post(
    '/auth/login',
    {
      config,
      schema: { summary: 'Sign in with a password', body: loginRequestSchema, response: { 200: authResponseSchema } },
    },
    ({ body }) => signInWithPassword(context, body.email, body.password),
  );

  api.post(
    '/auth/code/request',
    { config, schema: { summary: 'E-mail a one-time code', body: codeRequestSchema, response: NO_CONTENT_RESPONSE } },
    async ({ body }, reply) => {
      await requestEmailCode(context, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/code/verify',
    {
      config,
      schema: {
        summary: 'Sign in with a one-time code',
        body: codeVerificationRequestSchema,
        response: { 200: codeVerificationResponseSchema },
      },
    },
    ({ body }) => signInWithCode(context, body.email, body.code),
  );

  api.post(
    '/auth/logout',
    { config: { isLimitedByIp: true }, schema: { summary: 'End this session', response: NO_CONTENT_RESPONSE } },
    async ({ session }, reply) => {
      await context.database.deleteFrom('sessions').where('id', '=', session.id).execute();
      context.liveUpdates.disconnectSessions([session.id]);
      return reply.code(204).send();
    },
  );
}
