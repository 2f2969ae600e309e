import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, createWebServerConfig } from '../support/baseConfig';

export default defineConfig({
  ...BASE_CONFIG,
  name: 'screens',
  testDir: '.',
  use: { ...BASE_CONFIG.use, deviceScaleFactor: 2 },
  webServer: createWebServerConfig([]),
  workers: '75%',
});
