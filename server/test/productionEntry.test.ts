import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { createApiClient } from '@weeklane/app/src/services/api/apiClient';
import { requestEmailCode, signInWithCode, signInWithPassword, signUp } from '@weeklane/app/src/services/api/authApi';
import { TEST_LOGINS, TEST_PASSWORD } from '@weeklane/dev/seed/testLogins';
import { TestDeployment } from '@weeklane/dev/testing/TestDeployment';
import { createTestEmail } from '@weeklane/dev/testing/TestUser';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import { afterAll, expect, test } from 'vitest';

const deployment = await TestDeployment.create();
afterAll(() => deployment.close());

function createCertificate() {
  const files = {
    TLS_CERT_FILE: join(deployment.directory, 'cert.pem'),
    TLS_KEY_FILE: join(deployment.directory, 'key.pem'),
  };
  const options = '-x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', ['req', ...options, '-out', files.TLS_CERT_FILE, '-keyout', files.TLS_KEY_FILE], {
    stdio: 'pipe',
  });
  return files;
}

const tlsFiles = createCertificate();
const serverProcess = deployment.startProcess({ ...tlsFiles, TRUST_PROXY: '' });
const api = createApiClient(await serverProcess.waitForUrl());
api.defaults.httpsAgent = new Agent({ ca: readFileSync(tlsFiles.TLS_CERT_FILE) });

function waitForMailedCode(email: string) {
  return waitUntil(() => /code is (\d{6})/.exec(deployment.smtpServer.listMessages(email).join())?.[1], 30_000);
}

test('it answers over TLS with HSTS', async () => {
  const response = await api.get('/health');

  expect(api.defaults.baseURL).toMatch(/^https:/);
  expect(response.headers['strict-transport-security']).toBe('max-age=31536000; includeSubDomains');
});

test.each(['/dev/mail?to=mira@example.com', '/dev/push?userId=1'])('it has no route %s', async (path) => {
  await expect(api.get(path)).rejects.toMatchObject({ statusCode: 404 });
});

test('it has no test login', async () => {
  await expect(signInWithPassword(api, TEST_LOGINS.mira.email, TEST_PASSWORD)).rejects.toMatchObject({
    statusCode: 401,
  });
});

test('a code that is sent by SMTP signs in', async () => {
  const email = createTestEmail();
  await requestEmailCode(api, email);

  const { user } = await signInWithCode(api, email, await waitForMailedCode(email));

  expect(user.email).toBe(email);
});

test('mail is retried after SMTP was down', async () => {
  const email = createTestEmail();
  deployment.smtpServer.isDown = true;
  await requestEmailCode(api, email);
  await waitUntil(() => deployment.smtpServer.rejectedConnectionCount);

  deployment.smtpServer.isDown = false;

  expect(await waitForMailedCode(email)).toHaveLength(6);
});

test('the log holds no password, token or address', async () => {
  const email = createTestEmail();
  const { token } = await signUp(api, email, TEST_PASSWORD);

  await api.get('/sync', { headers: { Authorization: `Bearer ${token}` } });
  await waitUntil(() => serverProcess.readOutput().includes('"/sync"'));

  expect([email, token, TEST_PASSWORD].filter((secret) => serverProcess.readOutput().includes(secret))).toEqual([]);
});

test('the log holds no feed secret', async () => {
  const { token } = await signUp(api, createTestEmail(), TEST_PASSWORD);
  const feed = await api.put<{ url: string }>('/me/feed', {}, { headers: { Authorization: `Bearer ${token}` } });
  const feedPath = new URL(feed.data.url).pathname;

  await api.get(feedPath);
  await waitUntil(() => serverProcess.readOutput().includes('"/feeds/:secret/deadlines.ics"'));

  expect(serverProcess.readOutput()).not.toContain(feedPath.split('/')[2]);
});

test('it exits with one line when it has neither a certificate nor a TLS proxy', async () => {
  const plainProcess = deployment.startProcess({ TRUST_PROXY: '' });

  expect(await plainProcess.waitForExit()).toBe(1);
  expect(plainProcess.readOutput()).toBe(
    "Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the TLS proxy's address.\n",
  );
});
