import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../config';
import type { Mailer } from './Mailer';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<ServerConfig, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(SMTP_URL);
  return {
    send: async (message) => {
      await transport.sendMail({ ...message, from: MAIL_FROM });
    },
  };
}
