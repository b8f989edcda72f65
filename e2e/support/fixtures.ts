import { test as baseTest, expect } from '@playwright/test';

/** Chromium's notes on failed requests, and react-native-web's on props that libraries pass for the native platforms. */
const PREVIEW_ONLY_MESSAGE_PATTERN =
  /Failed to load resource|WebSocket connection|props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver|Reduced motion setting|Listening to push token|could not find scrollable ref/;

/** Fails a test in which the app throws, or logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && !PREVIEW_ONLY_MESSAGE_PATTERN.test(message.text())) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect([...new Set(messages)]).toEqual([]);
  },
});
