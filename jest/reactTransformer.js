const { createTransformer: createSwcTransformer } = require('@swc/jest');

const { applyBabelPlugins } = require('../dev/applyBabelPlugins');

/** Runs the app's Babel plugins, and then swc with `swcOptions`. */
function createTransformer(swcOptions) {
  const swcTransformer = createSwcTransformer(swcOptions);
  return {
    getCacheKey: (source, filename, options) =>
      swcTransformer.getCacheKey(applyBabelPlugins(source, filename), filename, options),
    process: (source, filename, options) =>
      swcTransformer.process(applyBabelPlugins(source, filename), filename, options),
  };
}

module.exports = { createTransformer };
