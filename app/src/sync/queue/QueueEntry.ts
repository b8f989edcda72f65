import type { CollectionRow, Mutation } from '@weeklane/domain';
import { z } from 'zod';

export const QUEUE_FORMAT_VERSION = 1;

const failureSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('rejected'),
    /** The entry whose rejection caused this one; its own id for the first of a group. */
    rootEntryId: z.string(),
    statusCode: z.number(),
    code: z.string(),
  }),
  z.object({ kind: z.literal('superseded'), fields: z.array(z.string()) }),
]);
export type Failure = z.output<typeof failureSchema>;

/** The server validates `mutation`, so an entry that a later release could not create is still sent or shown. */
export const queueEntrySchema = z.object({
  formatVersion: z.literal(QUEUE_FORMAT_VERSION),
  /** The storage key. It stays the same when a retry replaces the mutation. */
  id: z.string(),
  sequence: z.number(),
  mutation: z.custom<Mutation>((value) => typeof value === 'object' && value !== null),
  /** The name of the target row when the mutation was made, to describe it after the row is gone. */
  subjectName: z.string().nullable(),
  /** For a restore: the copy of the rows that it shows until the server sends them again. */
  deletedRows: z.array(z.custom<CollectionRow>()),
  failure: failureSchema.nullable(),
});
export type QueueEntry = z.output<typeof queueEntrySchema>;

/** A rejected or superseded mutation, with the mutations that failed because it did. */
export interface FailedChange {
  rootEntry: QueueEntry;
  failure: Failure;
  dependentEntries: QueueEntry[];
}

/** `entries` must be in sequence order. */
export function groupFailedEntries(entries: readonly QueueEntry[]): FailedChange[] {
  const changesByRootId = new Map<string, FailedChange>();
  for (const entry of entries) {
    const { failure } = entry;
    const rootChange = failure?.kind === 'rejected' ? changesByRootId.get(failure.rootEntryId) : undefined;
    if (rootChange) {
      rootChange.dependentEntries.push(entry);
    } else if (failure) {
      changesByRootId.set(entry.id, { rootEntry: entry, failure, dependentEntries: [] });
    }
  }
  return [...changesByRootId.values()];
}
