import assert from 'node:assert';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions, type Plugin } from 'esbuild';

import { applyBabelPlugins } from '../../applyBabelPlugins';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(@gorhom|react-native-(gesture-handler|reanimated|worklets))\//;

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.js'];

/** A development bundle follows the source files. A production bundle is built once. */
export type BundleMode = 'development' | 'production';

const babelPlugin: Plugin = {
  name: 'babel',
  setup({ onLoad }) {
    onLoad({ filter: /\.(js|tsx?)$/ }, async ({ path: filename }) => {
      if (!filename.startsWith(APP_DIRECTORY) && !WORKLET_LIBRARY_PATTERN.test(filename)) {
        return null;
      }
      const source = await readFile(filename, 'utf8');
      return { contents: applyBabelPlugins(source, filename), loader: 'default' };
    });
  },
};

function getBuildOptions(mode: BundleMode): BuildOptions {
  return {
    absWorkingDir: PROJECT_DIRECTORY,
    // The renderer is the only mapping.
    alias: { 'react-native': 'react-native-web' },
    // An image resolves to its path in the project, which the server also uses as its URL.
    assetNames: '[dir]/[name]',
    banner: { js: 'globalThis.process = { env: {} };' },
    bundle: true,
    define: {
      __DEV__: String(mode === 'development'),
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    entryPoints: ['dev/preview.tsx'],
    format: 'iife',
    jsx: 'automatic',
    jsxImportSource: 'react-native-css-interop',
    loader: { '.js': 'jsx', '.png': 'file' },
    logLevel: 'error',
    minify: mode === 'production',
    outbase: '.',
    outdir: 'build/preview',
    plugins: [babelPlugin],
    publicPath: '/',
    resolveExtensions: [
      ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
      ...SOURCE_EXTENSIONS,
    ],
    write: false,
  };
}

/** Returns the preview's JavaScript. esbuild logs any error before the promise rejects. */
export async function buildBundle(mode: BundleMode): Promise<string> {
  const { outputFiles = [] } = await build(getBuildOptions(mode));
  const bundle = outputFiles.find(file => file.path.endsWith('.js'));
  assert(bundle, 'outputFiles has no JavaScript file');
  return bundle.text;
}
