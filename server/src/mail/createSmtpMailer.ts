import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../config';
import type { Mailer } from './Mailer';

/** With nodemailer's defaults of up to 10 minutes, an unresponsive SMTP server would occupy every job worker. */
const TIMEOUT_OPTIONS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<ServerConfig, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({ url: SMTP_URL, ...TIMEOUT_OPTIONS });
  return {
    send: async (message) => {
      await transport.sendMail({ ...message, from: MAIL_FROM });
    },
  };
}
