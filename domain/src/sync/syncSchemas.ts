import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import { COLLECTIONS, rowSchemas, type Collection, type Rows } from './collections';

export const MAX_MUTATIONS_PER_REQUEST = 200;

export const errorDetailSchema = z.object({ code: z.string(), message: z.string() });
export const errorResponseSchema = z.object({ error: errorDetailSchema });

/** Checks only the ids, so that an invalid mutation is rejected alone. */
export const mutationRequestSchema = z.object({
  mutations: z.array(z.looseObject({ id: idSchema })).max(MAX_MUTATIONS_PER_REQUEST),
});

const mutationResultSchema = z.object({
  id: z.string(),
  statusCode: z.number(),
  error: errorDetailSchema.optional(),
  supersededFields: z.array(z.string()).optional(),
});
export type MutationResult = z.output<typeof mutationResultSchema>;

export const mutationResponseSchema = z.object({ results: z.array(mutationResultSchema) });

const tombstoneSchema = z.object({ id: z.string(), deleted: z.literal(true), boardId: z.string().optional() });
export type Tombstone = z.output<typeof tombstoneSchema>;

export type SyncChanges = { [Name in Collection]?: (Rows[Name] | Tombstone)[] };

const syncChangesSchema: z.ZodType<SyncChanges> = z.object(
  Object.fromEntries(
    COLLECTIONS.map((name) => [name, z.array(z.union([rowSchemas[name], tombstoneSchema])).optional()]),
  ),
);

export const syncRequestSchema = z.object({ since: z.string().nullish() });

export const syncPageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.string(),
  requiresFullSync: z.boolean(),
  removedBoardIds: z.array(z.string()),
  changes: syncChangesSchema,
});
export type SyncPage = z.output<typeof syncPageSchema>;

export function isTombstone(change: { id: string }): change is Tombstone {
  return 'deleted' in change && change.deleted === true;
}
