import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from './createSmtpMailer';

afterEach(() => void vi.useRealTimers());

test('send rejects when the SMTP server sends no greeting for 15 seconds', async () => {
  const unresponsiveServer = createServer();
  onTestFinished(() => void unresponsiveServer.close());
  await once(unresponsiveServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = unresponsiveServer.address() as AddressInfo;
  const mailer = createSmtpMailer({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'hello@weeklane.example' });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  const sending = mailer.send({ to: 'mira@example.com', subject: 'Code', text: '123456' });
  await once(unresponsiveServer, 'connection');
  vi.advanceTimersByTime(15_000);

  await expect(sending).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
