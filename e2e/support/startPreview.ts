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

const EXPORT_FLAGS = { development: ['--dev', '--no-minify'], production: [] };
type BundleMode = keyof typeof EXPORT_FLAGS;

async function exportPreview(mode: BundleMode): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', ...EXPORT_FLAGS[mode], '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    },
  );
}

/** Serves the preview and the dev API for `openApp`, and returns a function that stops both. */
export async function startPreview(mode: BundleMode): Promise<() => Promise<void>> {
  await exportPreview(mode);
  const stopTestServer = await spawnTestServer();
  const previewServer = createServer(sirv(OUTPUT_DIRECTORY));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await stopTestServer();
  };
}
