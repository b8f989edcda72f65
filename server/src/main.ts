import { assertTlsConfigured, parseServerConfig } from './config';
import { createServer } from './createServer';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { createSocketPushService } from './notifications/PushService';
import { rejectingPurchaseVerifier } from './plans/PurchaseVerifier';
import { closeOnTermination, runEntry } from './runEntry';

await runEntry(async () => {
  const config = parseServerConfig(process.env);
  assertTlsConfigured(config);
  const server = await createServer(config, {
    mailer: createSmtpMailer(config),
    purchaseVerifier: rejectingPurchaseVerifier,
    createPushService: createSocketPushService,
  });
  closeOnTermination(server.close);
  await server.listen();
});
