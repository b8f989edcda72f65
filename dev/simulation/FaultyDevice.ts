import { setTimeout as delay } from 'node:timers/promises';
import { queueEntrySchema } from '@weeklane/app/src/sync/queue/QueueEntry';
import type { SyncTransport } from '@weeklane/app/src/sync/SyncTransport';
import type { Mutation, MutationResult } from '@weeklane/domain';
import { MemoryStorage } from '../app/fakes/MemoryStorage';
import { createNetworkError, SimulatedDevice } from '../testing/SimulatedDevice';
import type { TestUser } from '../testing/TestUser';

export const NETWORK_FAULTS = ['lostRequest', 'lostResponse', 'duplicate', 'slowResponse', 'lateRequest'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const FAULT_DELAY_MS = 15;

/** Storage of a process that is killed after a number of writes: later writes never reach the disk. */
class CrashingStorage extends MemoryStorage {
  remainingWriteCount = Infinity;

  constructor(
    values: Map<string, string>,
    private readonly onMutationStored: (mutation: Mutation) => void,
  ) {
    super(values);
  }

  override async multiSet(entries: [string, string][]): Promise<void> {
    if (this.remainingWriteCount > 0) {
      this.remainingWriteCount -= 1;
      for (const [, json] of entries.filter(([key]) => key.startsWith('queue:'))) {
        this.onMutationStored(queueEntrySchema.parse(JSON.parse(json)).mutation);
      }
      await super.multiSet(entries);
    }
  }

  override async multiRemove(keys: readonly string[]): Promise<void> {
    if (this.remainingWriteCount > 0) {
      this.remainingWriteCount -= 1;
      await super.multiRemove(keys);
    }
  }
}

/** A SimulatedDevice with an unreliable network, that can be killed between any two storage writes. */
export class FaultyDevice {
  /** Every mutation that reached this device's disk. None of them may be lost. */
  readonly storedMutations = new Map<string, Mutation>();
  /** Every result that the server sent, whether or not it arrived. */
  readonly sentResults: MutationResult[] = [];
  /** The faults of the next requests, one each. */
  readonly upcomingFaults: NetworkFault[] = [];

  private readonly lateRequests: Promise<unknown>[] = [];
  private storage = this.createStorage(new Map());
  private device: SimulatedDevice | null = null;

  constructor(readonly user: TestUser) {}

  getDevice(): SimulatedDevice {
    if (!this.device) {
      throw new Error('restart() must run before the device is used');
    }
    return this.device;
  }

  hasCrashed(): boolean {
    return this.storage.remainingWriteCount === 0;
  }

  crashAfterWrites(writeCount: number): void {
    this.storage.remainingWriteCount = Math.min(writeCount, this.storage.remainingWriteCount);
  }

  async restart(clockErrorMs: number): Promise<void> {
    await this.stop();
    const storage = this.createStorage(new Map(this.storage.values));
    this.storage = storage;
    this.device = await SimulatedDevice.open(this.user, {
      storage,
      clockErrorMs,
      isOnline: false,
      wrapTransport: (transport) => this.createFaultyTransport(transport, storage),
    });
  }

  async stop(): Promise<void> {
    this.crashAfterWrites(0);
    await this.device?.engine.close();
    await Promise.all(this.lateRequests.splice(0));
  }

  private createStorage(values: Map<string, string>): CrashingStorage {
    return new CrashingStorage(values, (mutation) => this.storedMutations.set(mutation.id, mutation));
  }

  /** A request that has left the device is never aborted, as the server would not notice a killed app either. */
  private createFaultyTransport(transport: SyncTransport, storage: CrashingStorage): SyncTransport {
    const { signal } = new AbortController();
    return {
      pullPage: (cursor) => this.sendWithFault(storage, () => transport.pullPage(cursor, signal)),
      pushMutations: (mutations) =>
        this.sendWithFault(storage, async () => {
          const results = await transport.pushMutations(mutations, signal);
          this.sentResults.push(...results);
          return results;
        }),
    };
  }

  private async sendWithFault<Response>(
    storage: CrashingStorage,
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    switch (storage.remainingWriteCount === 0 ? 'lostRequest' : this.upcomingFaults.shift()) {
      case undefined:
        return sendRequest();
      case 'lostRequest':
        throw createNetworkError();
      case 'lostResponse':
        await sendRequest();
        throw createNetworkError();
      case 'duplicate':
        return (await Promise.all([sendRequest(), sendRequest()]))[1];
      case 'slowResponse':
        return delay(FAULT_DELAY_MS, await sendRequest());
      case 'lateRequest':
        this.lateRequests.push(delay(FAULT_DELAY_MS).then(sendRequest));
        throw createNetworkError();
    }
  }
}
