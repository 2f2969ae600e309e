const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: { '@': './src' } }],
  ],
  env: {
    production: {
      // Without the runtime's version, Babel copies its newer helpers into every module.
      presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
    },
  },
  overrides: [{ test: './src', plugins: ['babel-plugin-react-compiler'] }],
};
