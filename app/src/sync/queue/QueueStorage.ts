import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { parseStoredJson } from '../../services/storage/parseStoredJson';
import { queueEntrySchema, type QueueEntry } from './QueueEntry';

/** Stores each queue entry under its own key. What a failed write left out is written by the next flush. */
export class QueueStorage {
  private readonly unwrittenEntries = new Map<string, QueueEntry>();
  private readonly obsoleteIds = new Set<string>();
  private latestFlush: Promise<void> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** An unreadable value is counted and left in storage, so that a release that can read it still finds it. */
  async readEntries(): Promise<{ entries: QueueEntry[]; unreadableCount: number }> {
    const storedValues = await this.storage.multiGet(await this.storage.getAllKeys());
    const entries = storedValues.flatMap(([, json]) => parseStoredJson(queueEntrySchema, json) ?? []);
    entries.sort((left, right) => left.sequence - right.sequence);
    return { entries, unreadableCount: storedValues.length - entries.length };
  }

  stageWrite(entry: QueueEntry): void {
    this.unwrittenEntries.set(entry.id, entry);
  }

  stageRemoval(entryId: string): void {
    this.unwrittenEntries.delete(entryId);
    this.obsoleteIds.add(entryId);
  }

  /** Flushes run one at a time. The result rejects when storage does. */
  flush(): Promise<void> {
    const writeStagedChanges = (): Promise<void> => this.writeStagedChanges();
    this.latestFlush = this.latestFlush.then(writeStagedChanges, writeStagedChanges);
    return this.latestFlush;
  }

  /** Removals come first, because they can free the space that the writes need. */
  private async writeStagedChanges(): Promise<void> {
    const obsoleteIds = [...this.obsoleteIds];
    await this.storage.multiRemove(obsoleteIds);
    obsoleteIds.forEach((id) => this.obsoleteIds.delete(id));

    const entries = [...this.unwrittenEntries.values()];
    await this.storage.multiSet(entries.map((entry) => [entry.id, JSON.stringify(entry)]));
    for (const entry of entries) {
      if (this.unwrittenEntries.get(entry.id) === entry) {
        this.unwrittenEntries.delete(entry.id);
      }
    }
  }
}
