const { transformSync } = require('@babel/core');
const reactNativeTransformer = require('@react-native/metro-babel-transformer');

/**
 * These libraries are most of the bundle and already plain JavaScript. Converting only their module
 * syntax is four times faster than running the app's Babel presets.
 */
const PLAIN_LIBRARY_PATTERN =
  /node_modules\/(@firebase|@tanstack|es-toolkit|fflate|html-to-image|mediabunny|re2js|react-dom|react-hook-form|react-native-web|zod)\//;

function transformModule(request) {
  const { filename, plugins, src } = request;
  if (!PLAIN_LIBRARY_PATTERN.test(filename)) {
    return reactNativeTransformer.transform(request);
  }
  return transformSync(src, {
    ast: true,
    babelrc: false,
    code: false,
    configFile: false,
    filename,
    plugins: [
      ...plugins,
      require('@babel/plugin-transform-export-namespace-from'),
      require('@babel/plugin-transform-modules-commonjs'),
    ],
    sourceType: 'unambiguous',
  });
}

module.exports = { ...reactNativeTransformer, transform: transformModule };
