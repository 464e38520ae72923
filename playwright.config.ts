import { defineConfig } from '@playwright/test';
import { chromiumLaunch, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumLaunch(), screenshot: 'only-on-failure' },
});
