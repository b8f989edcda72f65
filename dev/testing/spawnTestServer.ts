import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts testServerProcess.ts, sets TEST_API_URL for the test workers, and returns a function that stops it. */
export async function spawnTestServer(): Promise<() => Promise<void>> {
  const script = "import('@weeklane/dev/testing/testServerProcess.ts')";
  const child = spawn(process.execPath, ['--import', 'tsx', '--eval', script], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  for await (const apiUrl of createInterface(child.stdout)) {
    process.env.TEST_API_URL = apiUrl;
    return async () => {
      child.kill();
      await exit;
    };
  }
  throw new Error('The test server exited before it listened');
}

export function getTestApiUrl(): string {
  const apiUrl: unknown = process.env.TEST_API_URL;
  if (typeof apiUrl !== 'string') {
    throw new Error('TEST_API_URL is not set; spawnTestServer must run in the global setup');
  }
  return apiUrl;
}
