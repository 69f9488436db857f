import { defineConfig } from '@playwright/test';

import { apiPort } from '../dev/ports';
import { browserOptions, configureApiServer, previewServer } from './support/base-config';

export default defineConfig({
  testDir: 'screens',
  testMatch: '*.ts',
  outputDir: '../test-results/screens',
  fullyParallel: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './support/seed-sessions',
  globalTeardown: './support/contact-sheets',
  use: { ...browserOptions, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  webServer: [
    { ...configureApiServer(apiPort, '_screens'), reuseExistingServer: !process.env.CI },
    previewServer,
  ],
});
