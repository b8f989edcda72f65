import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../ServerContext';
import type { Api } from './createApi';

export function registerHealthRoute(api: Api, { database }: ServerContext): void {
  api.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { summary: 'Check that the database answers', response: { 200: z.object({ status: z.string() }) } },
    },
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' };
    },
  );
}
