import { randomUUID } from 'node:crypto';
import { ApiError } from '@weeklane/app/src/services/api/apiClient';
import { SyncEngine } from '@weeklane/app/src/sync/SyncEngine';
import type { SyncStatus } from '@weeklane/app/src/sync/SyncStatus';
import { createHttpTransport, type SyncTransport } from '@weeklane/app/src/sync/SyncTransport';
import type { Dataset, MutationInput } from '@weeklane/domain';
import { MemoryStorage } from '../app/fakes/MemoryStorage';
import type { TestUser } from './TestUser';

export interface SimulatedDeviceOptions {
  storage?: MemoryStorage;
  clockErrorMs?: number;
  isOnline?: boolean;
  /** Replaces methods of the real HTTP transport, to inject faults. */
  wrapTransport?: (transport: SyncTransport) => Partial<SyncTransport>;
}

export function createNetworkError(): ApiError {
  return new ApiError(0, 'server_unreachable', 'Simulated network failure');
}

/** The app's real sync engine on in-memory storage. */
export class SimulatedDevice {
  readonly data: Dataset;

  private constructor(
    readonly engine: SyncEngine,
    readonly storage: MemoryStorage,
  ) {
    this.data = engine.database.data;
  }

  /** An online device has synced when this resolves. Pass a closed device's `storage` to simulate a restart. */
  static async open(user: TestUser, options: SimulatedDeviceOptions = {}): Promise<SimulatedDevice> {
    const { storage = new MemoryStorage(), clockErrorMs = 0, isOnline = true, wrapTransport } = options;
    const transport = createHttpTransport(user.api);
    const engine = await SyncEngine.open({
      user: user.auth.user,
      storage,
      transport: { ...transport, ...wrapTransport?.(transport) },
      createId: randomUUID,
      getDeviceTimeMs: () => Date.now() + clockErrorMs,
      onSessionInvalid: () => engine.setDeviceOnline(false),
    });
    engine.setDeviceOnline(isOnline);
    await engine.sync();
    return new SimulatedDevice(engine, storage);
  }

  getStatus(): SyncStatus {
    return this.engine.database.statusStore.getState();
  }

  /** Applies the mutations, and syncs if the device is online. */
  applyMutations(...inputs: MutationInput[]): Promise<void> {
    inputs.forEach((input) => this.engine.mutate(input));
    return this.engine.sync();
  }

  goOffline(): void {
    this.engine.setDeviceOnline(false);
  }

  goOnline(): Promise<void> {
    this.engine.setDeviceOnline(true);
    return this.engine.sync();
  }
}
