const RELEASE_PRESET_OPTIONS = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  enableBabelRuntime: require('@babel/runtime/package.json').version,
  // Keeps class syntax, which Hermes supports. React Native 0.87 makes this profile the default.
  unstable_transformProfile: 'hermes-stable',
};

// Metro's cache does not track this file. Pass --reset-cache after changing it.
module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: { '@': './src' } }],
  ],
  env: {
    production: { presets: [['module:@react-native/babel-preset', RELEASE_PRESET_OPTIONS]] },
  },
  overrides: [{ test: './src', plugins: ['babel-plugin-react-compiler'] }],
};
