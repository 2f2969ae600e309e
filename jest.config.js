const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 6;
const MIN_COVERAGE = { statements: 90 };

const ES_MODULE_PACKAGES =
  'brotli|compress-commons|crc32-stream|d3-array|d3-geo|dfa|fontkit|internmap|is-stream|kdbush|p-limit|p-timeout|plist|supercluster|thumbhash|unicode-properties|unicode-trie|uuid|yocto-queue|zip-stream';
const REACT_NATIVE_PACKAGES =
  '@?react-native[^/]*|@react-navigation|@gorhom|@shopify|nativewind|lucide-react-native|react-error-boundary';
const WORKLET_PACKAGES = '@gorhom|react-native-(gesture-handler|reanimated|worklets)';

const REACT_TRANSFORMER = './jest/reactTransformer.js';
const PATH_ALIASES = { baseUrl: __dirname, paths: { '@/*': ['./src/*'] } };
const FLOW_PARSER = { syntax: 'flow', all: true, components: true, enums: true, jsx: true };
const JSX_PARSER = { syntax: 'ecmascript', jsx: true };

function getReactSwcOptions(compilerOptions) {
  const react = { runtime: 'automatic', importSource: 'react-native-css-interop' };
  const transform = { react, useDefineForClassFields: false };
  return {
    jsc: { target: 'es2022', transform, ...compilerOptions },
    // A module loads on its first use, as with Metro's inline requires.
    module: { lazy: { patterns: ['.'] } },
  };
}

const sharedLibraries = { runtime: './jest/runtime.js', testEnvironment: './jest/environment.js' };

const nodeProject = {
  ...sharedLibraries,
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022', ...PATH_ALIASES } }] },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

module.exports = {
  collectCoverageFrom: ['{functions/src,packages,src/lib}/**/*.ts', '!**/{*.test.ts,testing/**}'],
  coverageReporters: ['text'],
  coverageThreshold: {
    './functions/src/': MIN_COVERAGE,
    './packages/': MIN_COVERAGE,
    './src/lib/': MIN_COVERAGE,
  },
  // The default leaves a two-core machine with one worker.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testSequencer: './jest/sequencer.js',
  // The first screen test of a cold run also transforms React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      roots: ['packages', 'src', 'dev', 'scripts'],
      testRegex: '(?<!\\.release)\\.test\\.ts$',
      testPathIgnorePatterns: ['<rootDir>/src/repositories/'],
    },
    {
      ...sharedLibraries,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      roots: ['src'],
      testRegex: '\\.test\\.tsx$',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
        hasPermanentFakeTimers: true,
      },
      resolver: './jest/resolver.js',
      globalSetup: './jest/compileStyles.js',
      // UTCDateMini must extend the real Date: the Date of the fake timers cannot be subclassed.
      setupFiles: ['@date-fns/utc/date/mini', 'react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./jest/setUpScreens.js'],
      // Coverage merges only between projects that use the same transformer for a file.
      coveragePathIgnorePatterns: ['<rootDir>/src/'],
      transform: {
        [`node_modules/(${WORKLET_PACKAGES})/.+\\.(js|tsx?)$`]: [
          REACT_TRANSFORMER,
          getReactSwcOptions(),
        ],
        'node_modules/@?react-native/.+\\.js$': [
          '@swc/jest',
          getReactSwcOptions({ parser: FLOW_PARSER }),
        ],
        'node_modules/.+\\.m?js$': ['@swc/jest', getReactSwcOptions({ parser: JSX_PARSER })],
        '^.+\\.(js|ts|tsx)$': [REACT_TRANSFORMER, getReactSwcOptions(PATH_ALIASES)],
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})/)`,
      ],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      roots: ['functions', 'src/repositories'],
      setupFilesAfterEnv: ['./functions/src/testing/indexes/setUpIndexCheck.ts'],
      testRegex: '(?<!\\.s3)\\.test\\.ts$',
    },
    {
      ...nodeProject,
      displayName: 'media-store',
      roots: ['functions'],
      testRegex: '\\.s3\\.test\\.ts$',
    },
    {
      ...nodeProject,
      displayName: 'release',
      roots: ['dev'],
      testRegex: '\\.release\\.test\\.ts$',
    },
  ],
};
