import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { spawnTestServer } from '../../dev/testing/spawnTestServer';

const DEV_DIRECTORY = join(import.meta.dirname, '../../dev');
const OUTPUT_DIRECTORY = join(DEV_DIRECTORY, 'dist');

/** A development bundle, so that React's warnings reach the console. */
async function exportPreview(): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--dev', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    },
  );
}

export default async function startServers(): Promise<() => Promise<void>> {
  await exportPreview();
  const stopTestServer = await spawnTestServer();
  const previewServer = createServer(sirv(OUTPUT_DIRECTORY));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await stopTestServer();
  };
}
