import path from 'node:path';

import { MINUTE_MS, SECOND_MS } from '@fernday/domain';
import type { PlaywrightTestConfig } from '@playwright/test';

import { SHORT_RUN_ENVIRONMENT } from '../../dev/emulators/emulatorEnvironment';
import { getBasePortOffset } from '../../dev/emulators/ports';
import { getMiddayTimeZone } from '../../dev/seed/accounts';
import { getChromiumLaunchOptions } from './chromium';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** With `USE_DEV_SERVER=1`, tests use a running `npm run dev` instead of starting their own. */
const usesDevServer = process.env.USE_DEV_SERVER === '1';

export const PORT_OFFSET = getBasePortOffset() + (usesDevServer ? 0 : 200);

export const BASE_CONFIG: PlaywrightTestConfig = {
  // The first event of each emulated trigger starts a process, which takes seconds.
  expect: { timeout: 30 * SECOND_MS },
  forbidOnly: Boolean(process.env.CI),
  outputDir: path.join(PROJECT_ROOT, 'test-results'),
  reporter: 'list',
  timeout: 3 * MINUTE_MS,
  tsconfig: path.join(PROJECT_ROOT, 'tsconfig.json'),
  use: {
    actionTimeout: 30 * SECOND_MS,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
};

export function createWebServerConfig(flags: string[]): PlaywrightTestConfig['webServer'] {
  const allFlags = [`--port-offset=${PORT_OFFSET}`, '--production', '--skip-jobs', ...flags];
  return usesDevServer
    ? undefined
    : {
        command: `node --import tsx dev/start.ts ${allFlags.join(' ')}`,
        cwd: PROJECT_ROOT,
        env: { ...SHORT_RUN_ENVIRONMENT, TZ: getMiddayTimeZone(new Date()) },
        gracefulShutdown: { signal: 'SIGINT', timeout: 30 * SECOND_MS },
        stdout: 'pipe',
        timeout: 10 * MINUTE_MS,
        wait: { stdout: /Fernday is ready/ },
      };
}
