const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

/**
 * The app imports react-hook-form and @hookform/resolvers requires it. By default, Metro would
 * bundle both its ES module build and its CommonJS build.
 */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
