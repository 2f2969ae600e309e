import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, createWebServerConfig } from '../support/baseConfig';

export default defineConfig({
  ...BASE_CONFIG,
  // Seeding the complete year turns the triggers off, so nothing else may run beside it.
  projects: [
    { name: 'screens', testIgnore: 'complete-year.spec.ts' },
    { name: 'complete-year', testMatch: 'complete-year.spec.ts', dependencies: ['screens'] },
  ],
  testDir: '.',
  use: { ...BASE_CONFIG.use, deviceScaleFactor: 2 },
  webServer: createWebServerConfig([]),
  workers: '75%',
});
