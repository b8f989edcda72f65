import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Environment } from '@weeklane/server/config';
import { createScratchDatabase, dropDatabase } from '../server/databases';
import { TestSmtpServer } from './TestSmtpServer';
import { waitUntil } from './waitUntil';

export interface ServerProcess {
  /** Resolves to the URL once the process listens. */
  waitForUrl: () => Promise<string>;
  processId: number | undefined;
  readOutput: () => string;
  /** Resolves to the exit code. */
  waitForExit: () => Promise<unknown>;
  sendSignal: (signal: NodeJS.Signals) => void;
}

const MAIN_PATH = join(import.meta.dirname, '../../server/src/main.ts');
const START_TIMEOUT_MS = 50_000;

/** An empty database, a storage directory and an SMTP server, on which production entries run as real processes. */
export class TestDeployment {
  private readonly processes: ServerProcess[] = [];

  private constructor(
    readonly databaseUrl: string,
    readonly directory: string,
    readonly smtpServer: TestSmtpServer,
  ) {}

  static async create(): Promise<TestDeployment> {
    const directory = await mkdtemp(join(tmpdir(), 'weeklane-deployment-'));
    return new TestDeployment(await createScratchDatabase(), directory, await new TestSmtpServer().listen());
  }

  startProcess(environment: Environment = {}): ServerProcess {
    const env = {
      ...process.env,
      DATABASE_URL: this.databaseUrl,
      STORAGE_DIRECTORY: join(this.directory, 'storage'),
      SMTP_URL: this.smtpServer.url,
      MAIL_FROM: 'hello@weeklane.example',
      PUBLIC_URL: 'https://weeklane.example',
      TRUST_PROXY: '127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    };
    const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], { env });
    const exit = once(child, 'close');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (output += String(chunk)));
    }

    const serverProcess: ServerProcess = {
      waitForUrl: () => waitUntil(() => /listening at ([^"]+)"/.exec(output)?.[1], START_TIMEOUT_MS),
      processId: child.pid,
      readOutput: () => output,
      waitForExit: () => exit.then(() => child.exitCode),
      sendSignal: (signal) => child.kill(signal),
    };
    this.processes.push(serverProcess);
    return serverProcess;
  }

  async close(): Promise<void> {
    this.processes.forEach((serverProcess) => serverProcess.sendSignal('SIGKILL'));
    await Promise.all(this.processes.map((serverProcess) => serverProcess.waitForExit()));
    await Promise.all([
      this.smtpServer.close(),
      dropDatabase(this.databaseUrl),
      rm(this.directory, { recursive: true }),
    ]);
  }
}
