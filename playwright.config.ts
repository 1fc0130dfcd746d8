import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/browser/chromium';

export default defineConfig({
  globalSetup: './test/support/browser/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.test.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.ts', timeout: 600_000 },
  ],
});
