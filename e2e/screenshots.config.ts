import { defineConfig } from '@playwright/test';

import { apiPort } from '../dev/ports';
import { browserOptions, configureApiServer, previewServer } from './support/base-config';

export default defineConfig({
  testDir: 'screens',
  testMatch: '*.ts',
  outputDir: '../test-results/screens',
  // Two concurrent sign-ins of one seeded member would exceed the resend limit.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: '../dev/seed',
  globalTeardown: './support/contact-sheets',
  use: { ...browserOptions, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  webServer: [
    { ...configureApiServer(apiPort, '_screens'), reuseExistingServer: !process.env.CI },
    previewServer,
  ],
});
