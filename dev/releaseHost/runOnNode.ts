import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { MINUTE_MS } from '@fernday/domain';

import type { Platform } from '../../scripts/reactNativeCli';
import { getBundlePath } from '../../scripts/releaseBundle/bundlePaths';
import { buildHostScript, parseRunResult, readBundle } from './hostScript';
import type { RunOptions, RunResult } from './runTypes';

const ENGINE_PATH = path.join(__dirname, 'nodeEngineProcess.ts');
const RUN_TIMEOUT_MS = 2 * MINUTE_MS;

/** Runs `options.steps` as one process of the app. Throws on any error or console warning. */
export function runOnNode(
  platform: Platform,
  options: RunOptions,
  bundleSource = readBundle(platform),
): RunResult {
  const sourcesByName = {
    'host.js': buildHostScript(platform, options),
    [getBundlePath(platform)]: bundleSource,
  };
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', ENGINE_PATH], {
    input: JSON.stringify(sourcesByName),
    encoding: 'utf8',
    env: { ...process.env, TZ: options.server.timeZone },
    maxBuffer: Infinity,
    timeout: RUN_TIMEOUT_MS,
  });
  return parseRunResult(output);
}
