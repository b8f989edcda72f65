import { DomainError } from '@weeklane/domain';
import type { SyncEngine } from './SyncEngine';

/** For a request that must follow every queued mutation. Throws `server_unreachable` unless a round succeeds. */
export async function requireCompletedSync(engine: SyncEngine): Promise<void> {
  await engine.sync();
  const { connection } = engine.database.statusStore.getState();
  if (connection !== 'online') {
    throw new DomainError(503, 'server_unreachable', `The sync round ended with connection=${connection}`);
  }
}
