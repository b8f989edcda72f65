import type { PushService } from '@weeklane/app/src/services/notifications/PushService';
import type { PushPayload } from '@weeklane/domain';

export class FakePush {
  /** Oldest first. */
  readonly receivedPayloads: PushPayload[] = [];

  private handler: ((payload: PushPayload) => void) | null = null;

  /** Returns a fake that receives from `fireReceive`, and passes on what `pushService` receives. */
  wrapService(pushService: PushService): PushService {
    return {
      registerToken: () => pushService.registerToken(),
      onReceive: (handler) => {
        this.handler = handler;
        const unsubscribe = pushService.onReceive((payload) => this.fireReceive(payload));
        return () => {
          this.handler = null;
          unsubscribe();
        };
      },
    };
  }

  fireReceive(payload: PushPayload): void {
    this.receivedPayloads.push(payload);
    this.handler?.(payload);
  }
}
