import { StartupError } from './StartupError';

/** Runs a process entry. A StartupError is printed as one line without a stack trace. */
export async function runEntry(startProcess: () => Promise<void>): Promise<void> {
  try {
    await startProcess();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}

export function closeOnTermination(closeResources: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= closeResources().then(() => process.exit(0));
    });
  }
}
