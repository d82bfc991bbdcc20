import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/findChromium';

export default defineConfig({
  globalSetup: './test/e2e/globalSetup.ts',
  outputDir: 'build/e2e/results',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.spec.ts',
      timeout: 120_000,
    },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.scene.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
});
