import { DomainError, parseMutation, type Mutation, type MutationResult } from '@weeklane/domain';
import { isTransientDatabaseError, isUniqueViolation } from '../database/errors';
import { runStatement } from '../database/runStatement';
import type { Database } from '../database/schema';
import { createInternalError } from '../http/errorHandler';
import type { ServerContext } from '../ServerContext';
import { runMutation } from './runMutation';
import { runSyncTransaction, type SyncTransaction } from './SyncTransaction';

const INSERT_RESULT_SQL =
  'insert into "mutationResults" ("userId", id, result) values ($1, $2, $3) on conflict do nothing';

/**
 * Stores `result` unless the mutation already has one, which it then returns.
 * The insert waits for a concurrent transaction with the same mutation id.
 */
async function insertResult(
  database: Database,
  userId: string,
  result: MutationResult,
): Promise<MutationResult | null> {
  const { numAffectedRows } = await runStatement(database, INSERT_RESULT_SQL, [userId, result.id, result]);
  if (numAffectedRows) {
    return null;
  }
  const storedRow = await database
    .selectFrom('mutationResults')
    .select('result')
    .where('userId', '=', userId)
    .where('id', '=', result.id)
    .executeTakeFirstOrThrow();
  return storedRow.result;
}

async function runMutationOnce(
  transaction: SyncTransaction,
  userId: string,
  mutation: Mutation,
): Promise<MutationResult> {
  const acceptedResult = { id: mutation.id, statusCode: 200 };
  const earlierResult = await insertResult(transaction.database, userId, acceptedResult);
  if (earlierResult) {
    return earlierResult;
  }

  const { supersededFields } = await runMutation(transaction, userId, mutation);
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
    const result = { id: input.id, statusCode, error: { code, message } };
    return (await insertResult(context.database, userId, result)) ?? result;
  }
}
