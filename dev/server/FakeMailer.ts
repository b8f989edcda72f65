import type { Mailer, MailMessage } from '@weeklane/server/mail/Mailer';

export class FakeMailer implements Mailer {
  private readonly messages: MailMessage[] = [];

  constructor(private readonly printLine: (line: string) => void) {}

  send(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.printLine(`\nMail to ${message.to}: ${message.subject}\n${message.text}\n`);
    return Promise.resolve();
  }

  /** Oldest first. */
  listMessages(to: string): MailMessage[] {
    return this.messages.filter((message) => message.to === to);
  }
}
