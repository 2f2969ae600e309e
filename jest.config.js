const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 6;
const MIN_COVERAGE = { statements: 90 };

const ES_MODULE_PACKAGES =
  'brotli|compress-commons|crc32-stream|d3-array|d3-geo|dfa|fontkit|internmap|is-stream|kdbush|p-limit|p-timeout|plist|supercluster|thumbhash|unicode-properties|unicode-trie|uuid|yocto-queue|zip-stream';
const REACT_NATIVE_PACKAGES =
  '@?react-native[^/]*|@react-navigation|@gorhom|@shopify|nativewind|lucide-react-native|react-error-boundary';
const PACKAGES_WITHOUT_WORKLETS =
  '@react-navigation|@shopify|lucide-react-native|nativewind|react-native-(css-interop|screens|svg)';
const FLOW_PACKAGES = 'react-native|@react-native/virtualized-lists';

const swcTransformer = [
  '@swc/jest',
  { jsc: { target: 'es2022', baseUrl: __dirname, paths: { '@/*': ['./src/*'] } } },
];

/** Replaces Babel, which is much slower, for libraries that need none of its plugins. */
function createLibraryTransformer(parser) {
  const react = { runtime: 'automatic', importSource: 'react-native-css-interop' };
  const transform = { react, useDefineForClassFields: false };
  return ['@swc/jest', { jsc: { target: 'es2022', parser: { ...parser, jsx: true }, transform } }];
}

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.(ts|m?js)$': swcTransformer },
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
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      roots: ['src'],
      testRegex: '\\.test\\.tsx$',
      fakeTimers: { enableGlobally: true },
      resolver: './jest/resolver.js',
      globalSetup: './jest/compileStyles.js',
      // UTCDateMini must extend the real Date: the Date of the fake timers cannot be subclassed.
      setupFiles: ['@date-fns/utc/date/mini', 'react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./jest/setUpScreens.js'],
      // Coverage merges only between projects that use the same transformer for a file.
      coveragePathIgnorePatterns: ['<rootDir>/src/'],
      transform: {
        [`node_modules/(${FLOW_PACKAGES})/.+\\.js$`]: createLibraryTransformer({
          syntax: 'flow',
          all: true,
          components: true,
          enums: true,
        }),
        [`node_modules/(${PACKAGES_WITHOUT_WORKLETS})/.+\\.m?js$`]: createLibraryTransformer({
          syntax: 'ecmascript',
        }),
        '/packages/\\w+/src/.+\\.ts$': swcTransformer,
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
