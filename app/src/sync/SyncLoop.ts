import { MINUTE_MS } from '@weeklane/domain';
import { ApiError } from '../services/api/apiClient';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Covers a `scopeChanged` signal that was lost while the socket stayed connected. */
const IDLE_POLL_INTERVAL_MS = 5 * MINUTE_MS;

interface SyncLoopCallbacks {
  runRound: (signal: AbortSignal) => Promise<void>;
  onRequestError: (error: ApiError) => void;
}

function calculateRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Runs one round at a time. Requests during a round cause one more, and a failure is retried with backoff. */
export class SyncLoop {
  private readonly abortController = new AbortController();
  private currentRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRoundRequested = false;
  private isWaitingForRetryAfter = false;
  private failureCount = 0;

  constructor(private readonly callbacks: SyncLoopCallbacks) {}

  /** Resolves when no round is left to run, or one has failed. */
  requestRound(): Promise<void> {
    if (this.isStopped() || this.isWaitingForRetryAfter) {
      return Promise.resolve();
    }
    this.isRoundRequested = true;
    this.currentRun ??= Promise.resolve().then(() => this.runRequestedRounds());
    return this.currentRun;
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    clearTimeout(this.timer);
    await this.currentRun;
  }

  private isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  private async runRequestedRounds(): Promise<void> {
    try {
      while (this.isRoundRequested && !this.isStopped()) {
        this.isRoundRequested = false;
        await this.callbacks.runRound(this.abortController.signal);
      }
      this.failureCount = 0;
      this.scheduleRound(IDLE_POLL_INTERVAL_MS);
    } catch (error) {
      this.handleFailure(error);
    } finally {
      this.currentRun = null;
    }
  }

  private handleFailure(error: unknown): void {
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    this.failureCount += 1;
    this.isWaitingForRetryAfter = retryAfterMs > 0;
    this.scheduleRound(Math.max(retryAfterMs, calculateRetryDelayMs(this.failureCount)));
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (!this.isStopped()) {
      this.callbacks.onRequestError(error);
    }
  }

  private scheduleRound(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStopped()) {
      return;
    }
    this.timer = setTimeout(() => {
      this.isWaitingForRetryAfter = false;
      void this.requestRound();
    }, delayMs);
  }
}
