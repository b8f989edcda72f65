export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the message was not accepted, so that its job is retried. */
  send(message: MailMessage): Promise<void>;
}
