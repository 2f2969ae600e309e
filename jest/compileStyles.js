const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Compiles the Tailwind classes for the native runtime, which Metro does in a real build. */
module.exports = function compileStyles() {
  const tailwindPath = require.resolve('tailwindcss/lib/cli.js');
  const css = execFileSync(process.execPath, [tailwindPath, '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  });
  const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
  mkdirSync('.cache', { recursive: true });
  writeFileSync('.cache/native-styles.json', JSON.stringify(cssToReactNativeRuntime(css, options)));
};
