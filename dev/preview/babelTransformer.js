const { transformSync } = require('@babel/core');
const reactNativeTransformer = require('@react-native/metro-babel-transformer');

/**
 * Builds that only the browser loads. They are half of the bundle and already plain JavaScript, so
 * converting only their module syntax is four times faster than running the app's Babel presets.
 */
const BROWSER_BUILD_PATTERN =
  /node_modules\/(@firebase|fflate|html-to-image|mediabunny|re2js|react-dom|react-native-web)\//;

function transform(request) {
  const { filename, plugins, src } = request;
  if (!BROWSER_BUILD_PATTERN.test(filename)) {
    return reactNativeTransformer.transform(request);
  }
  return transformSync(src, {
    ast: true,
    babelrc: false,
    code: false,
    configFile: false,
    filename,
    plugins: [...plugins, require('@babel/plugin-transform-modules-commonjs')],
    sourceType: 'unambiguous',
  });
}

module.exports = { ...reactNativeTransformer, transform };
