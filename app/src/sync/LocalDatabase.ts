import {
  decodeMentions,
  DomainError,
  parseMutation,
  type Dataset,
  type Mutation,
  type MutationInput,
  type MutationResult,
  type SyncPage,
  type User,
} from '@weeklane/domain';
import { createStore } from 'zustand/vanilla';
import { clearStorage, createPrefixedStorage, type KeyValueStorage } from '../services/storage/KeyValueStorage';
import { ChunkedCache, type Checkpoint } from './cache/ChunkedCache';
import { MutationQueue } from './queue/MutationQueue';
import { findTargetRow, getSubjectName, getTargetId, isRestoreMutation } from './queue/mutationTargets';
import type { FailedChange, QueueEntry } from './queue/QueueEntry';
import { Replica } from './Replica';
import type { SyncStatus } from './SyncStatus';

export interface LocalDatabaseOptions {
  /** Shown until the cache or a pull provides a newer row. */
  user: User;
  storage: KeyValueStorage;
  createId: () => string;
  getDeviceTimeMs: () => number;
}

const CACHE_PREFIX = 'cache:';
const QUEUE_PREFIX = 'queue:';

/** Removes the confirmed rows and keeps the queue. */
export function clearCache(storage: KeyValueStorage): Promise<void> {
  return clearStorage(createPrefixedStorage(storage, CACHE_PREFIX));
}

/** Everything that works without a network: the replica, its cache and the mutation queue, kept consistent. */
export class LocalDatabase {
  readonly data: Dataset;
  /** `data` is mutated in place; the revision changes after each batch of writes. */
  readonly dataStore = createStore(() => ({ revision: 0 }));
  readonly statusStore = createStore<SyncStatus>(() => ({
    connection: 'connecting',
    hasCompleteCopy: false,
    pendingEntries: [],
    failedChanges: [],
    hasStorageError: false,
    unreadableEntryCount: 0,
  }));

  private readonly replica: Replica;
  private readonly cache: ChunkedCache;
  private readonly queue: MutationQueue;
  private readonly failedWriteTargets = new Set<'cache' | 'queue'>();
  private checkpoint: Checkpoint = { cursor: null, clockOffsetMs: 0, hasCompleteCopy: false };

  constructor(private readonly options: LocalDatabaseOptions) {
    this.replica = new Replica(options.user.id);
    this.cache = new ChunkedCache(createPrefixedStorage(options.storage, CACHE_PREFIX));
    this.queue = new MutationQueue(createPrefixedStorage(options.storage, QUEUE_PREFIX));
    this.data = this.replica.data;
    this.data.users.set(options.user);
  }

  async load(): Promise<void> {
    const [checkpoint, unreadableEntryCount] = await Promise.all([this.cache.loadInto(this.data), this.queue.load()]);
    this.checkpoint = checkpoint ?? this.checkpoint;
    this.statusStore.setState({ unreadableEntryCount });
    this.replayAndPublish();
  }

  getCursor(): string | null {
    return this.checkpoint.cursor;
  }

  /** Applies the mutation at once and queues it. Throws a DomainError if its schema or its rule rejects it. */
  addMutation(input: MutationInput): void {
    const entry = this.createEntry(parseMutation(this.stampMutation(input)));
    this.replica.applyPending(entry);
    this.queue.append(entry);
    this.publish();
  }

  /** Keeps a mutation that cannot be applied, so that the user can still copy its text. `input` can be invalid. */
  addRejectedMutation(input: MutationInput, { statusCode, code }: DomainError): void {
    const entry = this.createEntry(this.stampMutation(input));
    this.queue.append({ ...entry, failure: { kind: 'rejected', rootEntryId: entry.id, statusCode, code } });
    this.publish();
  }

  /** Each mutation gets a new id, because the server would return the stored result of the old one. */
  retryFailedChange({ rootEntry, dependentEntries }: FailedChange): void {
    for (const entry of [rootEntry, ...dependentEntries]) {
      this.queue.append({ ...entry, mutation: this.stampMutation(entry.mutation), failure: null });
    }
    this.replayAndPublish();
  }

  discardFailedChange({ rootEntry, dependentEntries }: FailedChange): void {
    [rootEntry, ...dependentEntries].forEach((entry) => this.queue.remove(entry.id));
    this.publish();
  }

  /** Returns the batch after persisting it. If storage fails it is still returned, as sending is then its only chance. */
  async prepareBatch(): Promise<Mutation[]> {
    const batch = this.queue.getNextBatch();
    await this.flushQueue();
    return batch;
  }

  applyResults(results: MutationResult[]): void {
    this.queue.recordResults(results);
    if (results.some((result) => result.error)) {
      this.replayAndPublish();
    }
  }

  async applyPage(page: SyncPage, clockOffsetMs = this.checkpoint.clockOffsetMs): Promise<void> {
    const hasCompleteCopy = !page.hasMore || (this.checkpoint.hasCompleteCopy && !page.requiresFullSync);
    this.checkpoint = { cursor: page.cursor, clockOffsetMs, hasCompleteCopy };
    const changes = this.replica.applyPage(page);
    if (!page.hasMore) {
      this.queue.confirmAccepted();
    }
    this.replayAndPublish();

    await this.trackWrite('cache', this.cache.save(changes, this.checkpoint));
    if (!this.failedWriteTargets.has('cache')) {
      this.queue.removeConfirmed();
      await this.flushQueue();
    }
  }

  flushQueue(): Promise<void> {
    return this.trackWrite('queue', this.queue.flush());
  }

  private createEntry(mutation: Mutation): Omit<QueueEntry, 'formatVersion' | 'sequence'> {
    const restoredId = isRestoreMutation(mutation) ? getTargetId(mutation) : undefined;
    const subjectName = getSubjectName(findTargetRow(this.data, mutation, this.options.user.id) ?? mutation.args);
    return {
      id: mutation.id,
      mutation,
      subjectName: subjectName && decodeMentions(subjectName, this.data.members.listAll()),
      deletedRows: restoredId ? this.replica.getDeletedRows(restoredId) : [],
      failure: null,
    };
  }

  /** `updatedAt` is the corrected device time, and later than the target row and the previous pending mutation. */
  private stampMutation(input: MutationInput): Mutation {
    const targetRow = findTargetRow(this.data, input, this.options.user.id);
    const earlierWrites = [targetRow, this.queue.listPending().at(-1)?.mutation];
    const updatedAtMs = Math.max(
      this.options.getDeviceTimeMs() + this.checkpoint.clockOffsetMs,
      ...earlierWrites.map((write) => (write && 'updatedAt' in write ? Date.parse(write.updatedAt) + 1 : 0)),
    );
    return { ...input, id: this.options.createId(), updatedAt: new Date(updatedAtMs).toISOString() };
  }

  /** A failed write is reported through `hasStorageError`, and retried with the next write. */
  private async trackWrite(target: 'cache' | 'queue', write: Promise<void>): Promise<void> {
    await write.then(
      () => this.failedWriteTargets.delete(target),
      () => this.failedWriteTargets.add(target),
    );
    this.statusStore.setState({ hasStorageError: this.failedWriteTargets.size > 0 });
  }

  private replayAndPublish(): void {
    this.replica.replayPending(this.queue.listPending());
    this.publish();
  }

  private publish(): void {
    this.dataStore.setState(({ revision }) => ({ revision: revision + 1 }));
    this.statusStore.setState({
      hasCompleteCopy: this.checkpoint.hasCompleteCopy,
      pendingEntries: this.queue.listPending(),
      failedChanges: this.queue.listFailedChanges(),
    });
    void this.flushQueue();
  }
}
