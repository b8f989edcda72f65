/**
 * Awaits steps of one transaction that were started together, so that their statements share a round trip.
 * Unlike Promise.all, it rejects only once no step uses the connection, and with the error of the earliest step:
 * after one statement has failed, the later ones report only that the transaction is aborted.
 */
export async function awaitPipeline<Steps extends Promise<unknown>[] | []>(
  steps: Steps,
): Promise<{ -readonly [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  const firstFailure = (await Promise.allSettled<unknown>(steps)).find((outcome) => outcome.status === 'rejected');
  if (firstFailure) {
    throw firstFailure.reason;
  }
  return Promise.all(steps);
}
