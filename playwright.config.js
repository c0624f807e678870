import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './scripts/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '50%',
  retries: 0,
  timeout: 180_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: {width: 360, height: 740},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
