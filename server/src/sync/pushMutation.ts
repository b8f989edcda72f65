import { DomainError, parseMutation, type Mutation, type MutationResult } from '@weeklane/domain';
import { awaitPipeline } from '../database/awaitPipeline';
import { isTransientDatabaseError, isUniqueViolation } from '../database/errors';
import { runStatement } from '../database/runStatement';
import type { Database } from '../database/schema';
import { createInternalError } from '../http/errorHandler';
import type { ServerContext } from '../ServerContext';
import { runMutation } from './runMutation';
import { runSyncTransaction, type SyncTransaction } from './SyncTransaction';

const INSERT_RESULT_SQL = 'insert into "mutationResults" ("userId", id, result) values ($1, $2, $3)';

/** Stores `rejection` unless the mutation already has a result, and returns the stored one. */
async function storeRejection(database: Database, userId: string, rejection: MutationResult): Promise<MutationResult> {
  await runStatement(database, `${INSERT_RESULT_SQL} on conflict do nothing`, [userId, rejection.id, rejection]);
  const storedRow = await database
    .selectFrom('mutationResults')
    .select('result')
    .where('userId', '=', userId)
    .where('id', '=', rejection.id)
    .executeTakeFirstOrThrow();
  return storedRow.result;
}

/**
 * Inserting the result waits for a concurrent transaction with the same mutation id. For a retry it fails with a
 * unique violation, before any scope is locked.
 */
async function runMutationOnce(
  transaction: SyncTransaction,
  userId: string,
  mutation: Mutation,
): Promise<MutationResult> {
  const acceptedResult = { id: mutation.id, statusCode: 200 };
  const [, { supersededFields }] = await awaitPipeline([
    transaction.sendStatement(INSERT_RESULT_SQL, [userId, mutation.id, acceptedResult]),
    runMutation(transaction, userId, mutation),
  ]);
  if (!supersededFields?.length) {
    return acceptedResult;
  }
  const result = { ...acceptedResult, supersededFields };
  await transaction.database
    .updateTable('mutationResults')
    .set({ result })
    .where('userId', '=', userId)
    .where('id', '=', mutation.id)
    .execute();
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
