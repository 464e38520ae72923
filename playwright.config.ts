import { defineConfig } from '@playwright/test';
import { chromiumLaunch, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumLaunch(), screenshot: 'only-on-failure' },
});
