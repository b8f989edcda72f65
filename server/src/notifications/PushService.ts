import type { PushPayload } from '@weeklane/domain';
import type { LiveUpdates } from '../live/createLiveUpdates';

export interface PushService {
  send(userId: string, payload: PushPayload): void;
}

export function createSocketPushService(liveUpdates: LiveUpdates): PushService {
  return { send: (userId, payload) => liveUpdates.emitToUsers([userId], 'push', payload) };
}
