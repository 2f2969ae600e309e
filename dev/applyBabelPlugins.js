// The screen tests and the preview compile with swc and esbuild, which are much faster than Babel.
// They still need the two plugins of babel.config.js that change what the code does.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const writeFileAtomic = require('write-file-atomic');

const APP_DIRECTORY = path.join(__dirname, '../src');

/** Matches a hook, a JSX tag or a worklet. The plugins change nothing in any other module. */
const AFFECTED_SOURCE_PATTERN = /\buse[A-Z(]|<\/|\/>|worklet/;

const TOOL_VERSIONS = [
  require('@babel/core/package.json').version,
  require('babel-plugin-react-compiler/package.json').version,
  require('react-native-worklets/package.json').version,
];

const CACHE_DIRECTORY = path.join(
  tmpdir(),
  'fernday-babel-cache',
  computeHash([...TOOL_VERSIONS, readFileSync(module.filename, 'utf8')]),
);

function computeHash(parts) {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

function transformSource(source, filename) {
  // Loaded here, because a run with a full cache does not need it.
  const { transformSync } = require('@babel/core');
  return transformSync(source, {
    babelrc: false,
    configFile: false,
    envName: 'production',
    filename,
    overrides: [{ exclude: /\.ts$/, parserOpts: { plugins: ['jsx'] } }],
    plugins: [
      ...(filename.startsWith(APP_DIRECTORY) ? ['babel-plugin-react-compiler'] : []),
      ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
    ],
    presets: [require.resolve('@babel/preset-typescript')],
    sourceMaps: 'inline',
  }).code;
}

/**
 * Applies the worklets plugin to `source`, and React Compiler if `filename` is in src. The result
 * keeps its JSX and module syntax. Jest and the preview share one cache of results.
 */
function applyBabelPlugins(source, filename) {
  if (!AFFECTED_SOURCE_PATTERN.test(source)) {
    return source;
  }
  const cacheKey = computeHash([path.relative(APP_DIRECTORY, filename), source]);
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (!existsSync(cachePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileAtomic.sync(cachePath, transformSource(source, filename), { fsync: false });
  }
  return readFileSync(cachePath, 'utf8');
}

module.exports = { applyBabelPlugins };
