import { readFileSync } from 'node:fs';
import path from 'node:path';

import { memoize, once } from 'es-toolkit';
import { buildSync } from 'esbuild';

import type { AppConfig } from '@/app/appConfig';

import type { Platform } from '../../scripts/reactNativeCli';
import { getBundlePath } from '../../scripts/releaseBundle/bundlePaths';
import type { RunOptions, RunParameters, RunResult } from './runTypes';

/** Replaces the contents of fernday.config.json at run time, whether it is empty or real. */
const PLACEHOLDER_CONFIG: AppConfig = {
  firebase: { apiKey: 'placeholder', projectId: 'demo-fernday', appId: 'placeholder' },
  supportEmail: 'support@example.com',
  inviteOrigin: 'https://example.com',
};

const bundleHost = once(() => {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'engine/main.ts')],
    bundle: true,
    target: 'es2020',
    write: false,
  });
  return outputFiles[0]?.text;
});

/** The source map lists Metro's polyfills, then the modules, starting with the entry file. */
const listModulePaths = memoize((platform: Platform) => {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${getBundlePath(platform)}.map`, 'utf8'),
  );
  const sourcePaths = sourceMap.sources.map(source => path.relative('.', source));
  return sourcePaths.slice(sourcePaths.indexOf('index.js'));
});

export function readBundle(platform: Platform): string {
  return readFileSync(getBundlePath(platform), 'utf8');
}

/** Returns the script that an engine must evaluate before the bundle of `platform`. */
export function buildHostScript(platform: Platform, options: RunOptions): string {
  const parameters: RunParameters = {
    device: { storedValues: {}, byteCountsByPath: {} },
    isOnline: true,
    hasPermissions: true,
    ...options,
    platform,
    appConfig: PLACEHOLDER_CONFIG,
    modulePaths: listModulePaths(platform),
  };
  // Parsing megabytes of JSON is much faster than compiling the same data as an object literal.
  const jsonLiteral = JSON.stringify(JSON.stringify(parameters));
  return `globalThis.runParameters = JSON.parse(${jsonLiteral});\n${bundleHost()}`;
}

/** Parses what the host script printed. Throws when the run recorded any error. */
export function parseRunResult(output: string): RunResult {
  const result: RunResult = JSON.parse(output);
  if (result.errors.length > 0) {
    throw new Error(`The release bundle failed:\n${[...new Set(result.errors)].join('\n\n')}`);
  }
  return result;
}
