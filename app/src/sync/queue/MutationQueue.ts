import { MAX_MUTATIONS_PER_REQUEST, type Mutation, type MutationResult } from '@weeklane/domain';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { isDependentOn } from './mutationTargets';
import {
  groupFailedEntries,
  QUEUE_FORMAT_VERSION,
  type FailedChange,
  type Failure,
  type QueueEntry,
} from './QueueEntry';
import { QueueStorage } from './QueueStorage';

/** Keeps a request under the 1 MB default body limit of common reverse proxies. */
const MAX_BATCH_CHARACTERS = 250_000;

/**
 * The user's mutations in order. An entry is unsent, then accepted until a pull confirms it, or failed until
 * the user retries or discards it. Acceptance is not stored: after a restart the entry is sent again.
 */
export class MutationQueue {
  private readonly entriesById = new Map<string, QueueEntry>();
  private readonly acceptedResultsById = new Map<string, MutationResult>();
  private readonly storage: QueueStorage;
  private confirmedIds: string[] = [];
  private lastSequence = 0;

  constructor(storage: KeyValueStorage) {
    this.storage = new QueueStorage(storage);
  }

  /** Returns the number of stored entries that could not be read. */
  async load(): Promise<number> {
    const { entries, unreadableCount } = await this.storage.readEntries();
    entries.forEach((entry) => this.entriesById.set(entry.id, entry));
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    return unreadableCount;
  }

  flush(): Promise<void> {
    return this.storage.flush();
  }

  /** The unsent and accepted entries, which are replayed on the confirmed rows. */
  listPending(): QueueEntry[] {
    return [...this.entriesById.values()].filter((entry) => entry.failure === null);
  }

  listFailedChanges(): FailedChange[] {
    return groupFailedEntries([...this.entriesById.values()]);
  }

  getNextBatch(): Mutation[] {
    const batch: Mutation[] = [];
    let characterCount = 0;
    for (const { mutation } of this.listUnsent().slice(0, MAX_MUTATIONS_PER_REQUEST)) {
      if (characterCount > MAX_BATCH_CHARACTERS) {
        break;
      }
      batch.push(mutation);
      characterCount += JSON.stringify(mutation).length;
    }
    return batch;
  }

  /** An entry with the same id is replaced and moves to the end. */
  append(fields: Omit<QueueEntry, 'formatVersion' | 'sequence'>): void {
    this.lastSequence += 1;
    this.entriesById.delete(fields.id);
    this.saveEntry({ ...fields, formatVersion: QUEUE_FORMAT_VERSION, sequence: this.lastSequence });
  }

  remove(entryId: string): void {
    this.entriesById.delete(entryId);
    this.storage.stageRemoval(entryId);
  }

  /** Acceptances are recorded first, so that an accepted mutation never counts as a rejected one's dependent. */
  recordResults(results: MutationResult[]): void {
    const resultsByMutationId = new Map(results.map((result) => [result.id, result]));
    for (const entry of this.listUnsent()) {
      const result = resultsByMutationId.get(entry.mutation.id);
      if (result && !result.error) {
        this.acceptedResultsById.set(entry.id, result);
      }
    }
    for (const entry of this.listUnsent()) {
      const result = resultsByMutationId.get(entry.mutation.id);
      if (result?.error && this.entriesById.get(entry.id)?.failure === null) {
        this.rejectWithDependents(entry, result.statusCode, result.error.code);
      }
    }
  }

  /** Call when a pull that began after the acceptance has no more pages. */
  confirmAccepted(): void {
    for (const [entryId, { supersededFields }] of this.acceptedResultsById) {
      const entry = this.entriesById.get(entryId);
      if (entry && supersededFields) {
        this.saveEntry({ ...entry, failure: { kind: 'superseded', fields: supersededFields } });
      } else {
        this.entriesById.delete(entryId);
        this.confirmedIds.push(entryId);
      }
    }
    this.acceptedResultsById.clear();
  }

  /** Call when that pull has been persisted. Until then a restart must still find the entries. */
  removeConfirmed(): void {
    this.confirmedIds.forEach((entryId) => this.storage.stageRemoval(entryId));
    this.confirmedIds = [];
  }

  private listUnsent(): QueueEntry[] {
    return this.listPending().filter((entry) => !this.acceptedResultsById.has(entry.id));
  }

  private rejectWithDependents(rootEntry: QueueEntry, statusCode: number, code: string): void {
    const failure: Failure = { kind: 'rejected', rootEntryId: rootEntry.id, statusCode, code };
    const dependentEntries = this.listUnsent().filter(
      (entry) => entry.sequence > rootEntry.sequence && isDependentOn(entry.mutation, rootEntry.mutation),
    );
    [rootEntry, ...dependentEntries].forEach((entry) => this.saveEntry({ ...entry, failure }));
  }

  private saveEntry(entry: QueueEntry): void {
    this.entriesById.set(entry.id, entry);
    this.storage.stageWrite(entry);
  }
}
