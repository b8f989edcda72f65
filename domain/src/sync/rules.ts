import type { CollectionRow } from './collections';
import type { Dataset } from './Dataset';

export interface RuleContext {
  data: Dataset;
  /** For a restore: the deleted row and its children. Empty for every other mutation. */
  deletedRows: readonly CollectionRow[];
  actorId: string;
  mutationId: string;
  /** The mutation's `updatedAt`; on the server, clamped to `now`. */
  writeTime: string;
  now: string;
}

export type RowOperation = 'insert' | 'update' | 'delete' | 'restore';

export type RowWrite = CollectionRow & { operation: RowOperation };

export interface RuleResult {
  writes: RowWrite[];
  /** The fields of the mutation that lost to a later write. */
  supersededFields?: string[];
}
