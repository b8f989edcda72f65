import { getDevEnvironment } from '@weeklane/dev/server/devEnvironment';
import { expect, test } from 'vitest';
import { assertTlsConfigured, parseServerConfig } from './config';

test('a missing variable is named', () => {
  expect(() => parseServerConfig({ ...getDevEnvironment(), SMTP_URL: '' })).toThrow('Set SMTP_URL.');
});

test('an invalid variable is named', () => {
  expect(() => parseServerConfig({ ...getDevEnvironment(), TRUST_PROXY: 'true' })).toThrow(/^TRUST_PROXY is invalid/);
});

test('production requires a certificate or a TLS proxy', () => {
  const config = parseServerConfig({ ...getDevEnvironment(), PUBLIC_URL: 'https://weeklane.example' });

  expect(() => assertTlsConfigured(config)).toThrow(/^Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY/);
});
