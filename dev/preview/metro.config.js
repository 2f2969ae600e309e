const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const MAX_WORKER_COUNT = 8;

const projectRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  // The default leaves a two-core machine with one worker.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    useWatchman: false,
    // The renderer is the only mapping. `preferNativePlatform: false` skips *.native.* files.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which gives each checkout a transform cache of its own.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    babelTransformerPath: require.resolve('./babelTransformer'),
  },
});
