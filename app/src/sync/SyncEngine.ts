import type { MutationInput } from '@weeklane/domain';
import type { ApiError } from '../services/api/apiClient';
import { LocalDatabase, type LocalDatabaseOptions } from './LocalDatabase';
import type { FailedChange } from './queue/QueueEntry';
import { SyncLoop } from './SyncLoop';
import type { SyncStatus } from './SyncStatus';
import type { SyncTransport } from './SyncTransport';

export interface SyncEngineOptions extends LocalDatabaseOptions {
  transport: SyncTransport;
  onSessionInvalid: () => void;
}

/** A request that takes longer shows the offline banner, and is too imprecise to measure the clock offset. */
const SLOW_REQUEST_MS = 5000;

/** Connects a LocalDatabase to the server. Each round pushes every unsent mutation, then pulls every page. */
export class SyncEngine {
  readonly database: LocalDatabase;

  private readonly loop = new SyncLoop({
    runRound: (signal) => this.runRound(signal),
    onRequestError: (error) => this.handleRequestError(error),
  });
  private isDeviceOnline = true;

  private constructor(private readonly options: SyncEngineOptions) {
    this.database = new LocalDatabase(options);
  }

  /** Resolves when the cache and the queue are loaded. It sends no request. */
  static async open(options: SyncEngineOptions): Promise<SyncEngine> {
    const engine = new SyncEngine(options);
    await engine.database.load();
    return engine;
  }

  /** Throws a DomainError if the device's own check rejects the mutation. */
  mutate(input: MutationInput): void {
    this.database.addMutation(input);
    void this.sync();
  }

  retryFailedChange(failedChange: FailedChange): void {
    this.database.retryFailedChange(failedChange);
    void this.sync();
  }

  /** Resolves when the device is up to date or a request has failed; `connection` in the status tells which. */
  sync(): Promise<void> {
    return this.loop.requestRound();
  }

  setDeviceOnline(isOnline: boolean): void {
    this.isDeviceOnline = isOnline;
    if (isOnline) {
      void this.sync();
    } else {
      this.setConnection('offline');
    }
  }

  /** After this resolves the engine writes nothing more to storage. */
  async close(): Promise<void> {
    await this.loop.stop();
    await this.database.flushQueue();
  }

  private async runRound(signal: AbortSignal): Promise<void> {
    if (this.isDeviceOnline) {
      await this.pushUnsentMutations(signal);
      await this.pullAllPages(signal);
    }
    this.setConnection(this.isDeviceOnline ? 'online' : 'offline');
  }

  private async pushUnsentMutations(signal: AbortSignal): Promise<void> {
    let batch = await this.database.prepareBatch();
    while (batch.length > 0) {
      this.database.applyResults(await this.watchLatency(this.options.transport.pushMutations(batch, signal)));
      batch = await this.database.prepareBatch();
    }
  }

  private async pullAllPages(signal: AbortSignal): Promise<void> {
    const { transport, getDeviceTimeMs } = this.options;
    let hasMore = true;
    while (hasMore) {
      const requestTimeMs = getDeviceTimeMs();
      const page = await this.watchLatency(transport.pullPage(this.database.getCursor(), signal));
      const isPrecise = Math.abs(getDeviceTimeMs() - requestTimeMs) < SLOW_REQUEST_MS;
      await this.database.applyPage(page, isPrecise ? Date.parse(page.serverTime) - requestTimeMs : undefined);
      hasMore = page.hasMore;
    }
  }

  private watchLatency<Response>(request: Promise<Response>): Promise<Response> {
    const timer = setTimeout(() => this.setConnection('offline'), SLOW_REQUEST_MS);
    return request.finally(() => clearTimeout(timer));
  }

  private handleRequestError(error: ApiError): void {
    if (error.code === 'session_invalid') {
      this.options.onSessionInvalid();
    } else {
      this.setConnection('offline');
    }
  }

  private setConnection(connection: SyncStatus['connection']): void {
    this.database.statusStore.setState({ connection });
  }
}
