import { format } from 'node:util';

/** Responses from the real server arrive at any time, also between two act() scopes. */
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;

const consoleMessages: string[] = [];

for (const method of ['warn', 'error'] as const) {
  console[method] = (...values: unknown[]) => consoleMessages.push(format(...values));
}

afterEach(() => {
  const unexpectedMessages = consoleMessages.splice(0).filter((message) => !ACT_WARNING_PATTERN.test(message));
  expect(unexpectedMessages).toEqual([]);
});
