import { resolveProjectPath } from '@manita/dev/projectPath.js';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: resolveProjectPath('e2e/support/globalSetup.js'),
  outputDir: resolveProjectPath('output/e2e'),
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
