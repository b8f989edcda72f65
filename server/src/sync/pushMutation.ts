import { DomainError, parseMutation, type Mutation, type MutationResult } from '@weeklane/domain';
import { isTransientDatabaseError, isUniqueViolation } from '../database/errors';
import type { Database } from '../database/schema';
import { createInternalError } from '../http/errorHandler';
import type { ServerContext } from '../ServerContext';
import { runMutation } from './runMutation';
import { runSyncTransaction, type SyncTransaction } from './SyncTransaction';

const INSERT_RESULT_SQL = 'insert into "mutationResults" ("userId", id, result) values ($1, $2, $3)';

/** Stores `rejection` unless the mutation already has a result, and returns the stored one. */
async function storeRejection(database: Database, userId: string, rejection: MutationResult): Promise<MutationResult> {
  const insertedRow = await database
    .insertInto('mutationResults')
    .values({ userId, id: rejection.id, result: rejection })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) {
    return rejection;
  }
  const storedRow = await database
    .selectFrom('mutationResults')
    .select('result')
    .where('userId', '=', userId)
    .where('id', '=', rejection.id)
    .executeTakeFirstOrThrow();
  return storedRow.result;
}

/**
 * A retry always fails and rolls back: either its rule rejects it, or its result violates the primary key.
 * `storeRejection` then returns the first result.
 */
async function runMutationOnce(
  transaction: SyncTransaction,
  userId: string,
  mutation: Mutation,
): Promise<MutationResult> {
  const { supersededFields = [] } = await runMutation(transaction, userId, mutation);
  const result = { id: mutation.id, statusCode: 200, ...(supersededFields.length > 0 && { supersededFields }) };
  transaction.sendWrite(INSERT_RESULT_SQL, [userId, mutation.id, JSON.stringify(result)]);
  return result;
}

function toRejection({ logger }: ServerContext, mutationId: string, error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (isUniqueViolation(error)) {
    return new DomainError(409, 'id_conflict', 'A row with the same id already exists');
  }
  logger.error({ err: error, mutationId }, 'Mutation failed');
  return createInternalError();
}

/** Returns the mutation's final result, the same for every retry. Throws only a transient database error. */
export async function pushMutation(
  context: ServerContext,
  userId: string,
  input: { id: string },
): Promise<MutationResult> {
  try {
    const mutation = parseMutation(input);
    return await runSyncTransaction(context, (transaction) => runMutationOnce(transaction, userId, mutation));
  } catch (error) {
    if (isTransientDatabaseError(error)) {
      throw error;
    }
    const { statusCode, code, message } = toRejection(context, input.id, error);
    return storeRejection(context.database, userId, { id: input.id, statusCode, error: { code, message } });
  }
}
