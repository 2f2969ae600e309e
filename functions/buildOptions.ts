import type { BuildOptions } from 'esbuild';

import manifest from './package.json';

/**
 * Bundles the workspace packages, which deployment cannot install. The dependencies in package.json
 * stay external.
 */
export function getBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    external: Object.keys(manifest.dependencies),
    format: 'cjs',
    platform: 'node',
    target: 'node20',
  };
}
