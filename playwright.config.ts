import { defineConfig } from '@playwright/test';

import { BROWSER_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './scripts/browser-options';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: BROWSER_LAUNCH_OPTIONS, actionTimeout: 20_000 },
});
