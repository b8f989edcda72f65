import type { Collection, Rows } from '@weeklane/domain';

export interface RowChange {
  collection: Collection;
  id: string;
  /** Undefined removes the row. */
  row: Rows[Collection] | undefined;
}
