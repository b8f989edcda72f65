import { isAbortedTransactionError } from './errors';

/**
 * Awaits steps of one transaction that were started together, so that their statements share a round trip.
 * Unlike Promise.all, it rejects only once no step uses the connection, and with the first error that names a cause.
 */
export async function awaitPipeline<Steps extends Promise<unknown>[] | []>(
  steps: Steps,
): Promise<{ -readonly [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  for (const outcome of await Promise.allSettled<unknown>(steps)) {
    if (outcome.status === 'rejected' && !isAbortedTransactionError(outcome.reason)) {
      throw outcome.reason;
    }
  }
  return Promise.all(steps);
}
