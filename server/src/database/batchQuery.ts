import { memoizeByReference } from '@weeklane/domain';
import DataLoader from 'dataloader';
import type pg from 'pg';

/** Bounds how long one key waits for the others of its batch. */
const MAX_BATCH_SIZE = 16;

/**
 * Merges the calls of one event-loop turn into one query, as when every member of a board pulls after a signal.
 * `selectResults` must return one result for each key, in order. Nothing is cached.
 */
export function batchQuery<Key, Result>(
  selectResults: (pool: pg.Pool, keys: readonly Key[]) => Promise<Result[]>,
): (pool: pg.Pool, key: Key) => Promise<Result> {
  const getLoader = memoizeByReference(
    (pool: pg.Pool) =>
      new DataLoader<Key, Result>((keys) => selectResults(pool, keys), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
      }),
  );
  return (pool, key) => getLoader(pool).load(key);
}
