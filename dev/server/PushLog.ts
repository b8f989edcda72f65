import type { PushPayload } from '@weeklane/domain';
import type { PushService } from '@weeklane/server/notifications/PushService';

export class PushLog {
  private readonly sends: { userId: string; payload: PushPayload }[] = [];

  constructor(private readonly printLine: (line: string) => void) {}

  /** Returns a fake that logs each send and passes it on to `pushService`. */
  wrapService(pushService: PushService): PushService {
    return {
      send: (userId, payload) => {
        this.sends.push({ userId, payload });
        this.printLine(`Push to ${userId}: ${JSON.stringify(payload)}`);
        pushService.send(userId, payload);
      },
    };
  }

  /** Oldest first. */
  listPayloads(userId: string): PushPayload[] {
    return this.sends.filter((send) => send.userId === userId).map((send) => send.payload);
  }
}
