import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { BYTES_PER_MB } from '@fernday/domain';

import { buildMapTiles } from '../buildMapTiles';
import { type Platform, REACT_NATIVE_CLI_PATH } from '../reactNativeCli';
import { getBundlePath, getOutputDirectory } from './bundlePaths';
import { findDevelopmentSources } from './developmentSources';

const HERMES_DIRECTORY_NAMES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY_NAMES[process.platform]}/hermesc`;

interface BundleSize {
  javaScriptMegabytes: number;
  /** The combined size of the bytecode, the assets and the map tiles. */
  totalMegabytes: number;
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function getDirectoryByteCount(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(entryPath => statSync(path.join(directory, entryPath)))
    .filter(stats => stats.isFile())
    .reduce((sum, stats) => sum + stats.size, 0);
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`);
  }
}

/** Writes the minified bundle, its source map and its images to an empty `build/<platform>/`. */
export function buildJavaScript(platform: Platform): void {
  const outputDirectory = getOutputDirectory(platform);
  const bundlePath = getBundlePath(platform);
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}/assets`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
}

export function compileBytecode(sourcePath: string, bytecodePath: string): void {
  runCommand(HERMES_COMPILER_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, sourcePath]);
}

/** Writes the minified bundle, its Hermes bytecode and its assets to `build/<platform>/`. */
export async function buildReleaseBundle(platform: Platform): Promise<BundleSize> {
  const bundlePath = getBundlePath(platform);
  const bytecodePath = `${getOutputDirectory(platform)}/index.hbc`;
  const assetDirectory = `${getOutputDirectory(platform)}/assets`;

  buildJavaScript(platform);
  compileBytecode(bundlePath, bytecodePath);
  await buildMapTiles();
  cpSync('assets/map-tiles', `${assetDirectory}/map-tiles`, { recursive: true });

  return {
    javaScriptMegabytes: statSync(bundlePath).size / BYTES_PER_MB,
    totalMegabytes:
      (statSync(bytecodePath).size + getDirectoryByteCount(assetDirectory)) / BYTES_PER_MB,
  };
}
