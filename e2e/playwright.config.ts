import { defineConfig } from '@playwright/test';

import { apiPort } from '../dev/ports';
import { browserOptions, configureApiServer, previewServer } from './support/base-config';

export default defineConfig({
  testDir: 'flows',
  outputDir: '../test-results/flows',
  // The flows share the server's clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...browserOptions, screenshot: 'only-on-failure' },
  webServer: [configureApiServer(apiPort + 2, '_flows'), previewServer],
});
