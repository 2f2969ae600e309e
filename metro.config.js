const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro sees both an `import` and a `require` of each, and by default would bundle two builds. */
const DUAL_PACKAGES = [
  '@firebase/component',
  '@firebase/logger',
  'react-hook-form',
  'react-native-permissions',
];

function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || DUAL_PACKAGES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
