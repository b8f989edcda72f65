import type { Server as SocketServer } from 'socket.io';

interface UserEvent {
  userIds: string[];
  eventName: string;
  payload: object;
}

const RELAY_EVENT_NAME = 'userEvents';
const BATCH_INTERVAL_MS = 5;

/**
 * Emits an event to this process's sockets at once, and sends it to the other processes in a batch. A broadcast through
 * the adapter would cost one NOTIFY for each event, and would reach the local sockets only after it.
 */
export class EventRelay {
  private readonly unsentEvents: UserEvent[] = [];

  constructor(private readonly socketServer: SocketServer) {
    socketServer.on(RELAY_EVENT_NAME, (events: UserEvent[]) => events.forEach((event) => this.emitLocally(event)));
  }

  emitEvent(event: UserEvent): void {
    this.emitLocally(event);
    if (this.unsentEvents.length === 0) {
      setTimeout(() => this.sendBatch(), BATCH_INTERVAL_MS);
    }
    this.unsentEvents.push(event);
  }

  sendBatch(): void {
    if (this.unsentEvents.length > 0) {
      this.socketServer.serverSideEmit(RELAY_EVENT_NAME, this.unsentEvents.splice(0));
    }
  }

  private emitLocally({ userIds, eventName, payload }: UserEvent): void {
    this.socketServer.local.to(userIds).emit(eventName, payload);
  }
}
