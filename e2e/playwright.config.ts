import { defineConfig } from '@playwright/test';
import { TEST_TIME_ZONE } from '../dev/testing/testTimeZone';
import { findChromium } from './support/findChromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'browser', testDir: './tests' },
    {
      name: 'screenshots',
      testDir: './screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
    },
  ],
});
