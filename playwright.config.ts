import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, createWebServerConfig } from './e2e/support/baseConfig';

export default defineConfig({
  ...BASE_CONFIG,
  fullyParallel: true,
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  webServer: createWebServerConfig(['--skip-seed']),
  workers: 3,
});
