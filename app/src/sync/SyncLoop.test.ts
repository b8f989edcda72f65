import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../services/api/apiClient';
import { SyncLoop } from './SyncLoop';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function createFailingLoop(retryAfterMs: number) {
  const error = Object.assign(new ApiError(503, 'database_unavailable', 'Simulated failure'), { retryAfterMs });
  const runRound = vi.fn(() => Promise.reject(error));
  return { runRound, loop: new SyncLoop({ runRound, onRequestError: vi.fn() }) };
}

test('several requests during a round cause one more round', async () => {
  const runRound = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const loop = new SyncLoop({ runRound, onRequestError: vi.fn() });
  void loop.requestRound();
  await vi.advanceTimersByTimeAsync(50);

  void loop.requestRound();
  void loop.requestRound();
  await vi.advanceTimersByTimeAsync(1000);

  expect(runRound).toHaveBeenCalledTimes(2);
});

test('the retry delay doubles after each failure', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const { loop, runRound } = createFailingLoop(0);

  await loop.requestRound();
  await vi.advanceTimersByTimeAsync(1000 + 2000 + 3999);

  expect(runRound).toHaveBeenCalledTimes(3);
});

test('no round starts before Retry-After has passed', async () => {
  const { loop, runRound } = createFailingLoop(20_000);
  await loop.requestRound();

  await loop.requestRound();
  await vi.advanceTimersByTimeAsync(19_999);

  expect(runRound).toHaveBeenCalledTimes(1);
});
