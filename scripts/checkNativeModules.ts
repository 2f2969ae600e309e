import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';

import { type Platform, PLATFORMS, REACT_NATIVE_CLI_PATH } from './reactNativeCli';

const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** Every other native module must link on both platforms. */
const UNLINKED_MODULE_NAMES: Record<Platform, string[]> = {
  android: ['@callstack/liquid-glass', 'react-native-maps'],
  ios: ['react-native-android-widget'],
};

interface NativeModule {
  name: string;
  root: string;
  platforms: Record<Platform, object | null>;
}

function listNativeModules(): NativeModule[] {
  const json = execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, 'config'], {
    encoding: 'utf8',
  });
  return Object.values(JSON.parse(json).dependencies);
}

function checkAutolinking(platform: Platform, nativeModules: NativeModule[]): void {
  const unlinkedModules = nativeModules.filter(({ platforms }) => !platforms[platform]);
  assert.deepEqual(unlinkedModules.map(({ name }) => name).sort(), UNLINKED_MODULE_NAMES[platform]);
}

function checkCodegen(platform: Platform, linkedModules: NativeModule[]): void {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  execFileSync(process.execPath, [
    CODEGEN_SCRIPT_PATH,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  for (const { name, root } of linkedModules) {
    const { codegenConfig } = JSON.parse(readFileSync(`${root}/package.json`, 'utf8'));
    const needsCodegen = codegenConfig?.name && !codegenConfig.includesGeneratedCode;
    assert(
      !needsCodegen || outputPaths.some(outputPath => outputPath.includes(codegenConfig.name)),
      `Codegen produced no output for ${name} on ${platform}`,
    );
  }
}

const nativeModules = listNativeModules();
for (const platform of PLATFORMS) {
  const linkedModules = nativeModules.filter(({ platforms }) => platforms[platform]);
  checkAutolinking(platform, nativeModules);
  checkCodegen(platform, linkedModules);
  console.log(`${platform}: autolinking and codegen passed for ${linkedModules.length} modules`);
}
