import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export class TestSmtpServer {
  /** While true, every connection is rejected with a temporary error. */
  isDown = false;
  rejectedConnectionCount = 0;
  url = '';

  private readonly messages: { to: string | undefined; source: string }[] = [];
  private readonly server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => {
      this.rejectedConnectionCount += Number(this.isDown);
      callback(this.isDown ? Object.assign(new Error('Service not available'), { responseCode: 421 }) : null);
    },
    onData: (stream, session, callback) => {
      text(stream).then((source) => {
        this.messages.push({ to: session.envelope.rcptTo[0]?.address, source });
        callback();
      }, callback);
    },
  });

  async listen(): Promise<this> {
    // A server process that is killed while it sends resets its connection.
    this.server.on('error', () => undefined);
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    this.url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
    return this;
  }

  listMessages(to: string): string[] {
    return this.messages.filter((message) => message.to === to).map((message) => message.source);
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
