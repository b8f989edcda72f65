import { createApiClient } from '@weeklane/app/src/services/api/apiClient';
import type { MailMessage } from '@weeklane/server/mail/Mailer';
import { waitUntil } from './waitUntil';

export async function listMail(apiUrl: string, to: string): Promise<MailMessage[]> {
  const response = await createApiClient(apiUrl).get<MailMessage[]>('/dev/mail', { params: { to } });
  return response.data;
}

/** Waits for the code message at `codeIndex` among those sent to `email`. Sign-up sends the one at index 0. */
export function waitForEmailCode(apiUrl: string, email: string, codeIndex = 0): Promise<string> {
  return waitUntil(async () => {
    const messages = await listMail(apiUrl, email);
    return messages.flatMap((message) => /^\d{6}/.exec(message.subject) ?? [])[codeIndex];
  });
}
