/* global afterEach, beforeEach, jest */
const { format } = require('node:util');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

// NativeWind does not register its components when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');

// A second injection would update the components of earlier test files.
if (!global.hasNativeStyles) {
  injectData(require('../.cache/native-styles.json'));
  global.hasNativeStyles = true;
}

// The library loads once per worker, so its own hooks would apply to the first test file only.
require('@testing-library/react-native/dont-cleanup-after-each');
const { cleanupAsync } = require('@testing-library/react-native');

/** Long enough for the frames that React and Reanimated have requested and expect to run. */
const FINAL_FRAMES_DURATION_MS = 100;

// A warning from React or a library fails the test that caused it.
const CONSOLE_METHOD_NAMES = ['warn', 'error'];

// bottom-sheet logs this because the test renderer creates no native views.
const MISSING_NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";

beforeEach(() => {
  CONSOLE_METHOD_NAMES.forEach(methodName => jest.spyOn(console, methodName).mockImplementation());
});

afterEach(() => {
  const unexpectedMessage = CONSOLE_METHOD_NAMES.flatMap(
    methodName => console[methodName].mock.calls,
  )
    .map(args => format(...args))
    .find(message => message !== MISSING_NODE_HANDLE_WARNING);
  jest.restoreAllMocks();
  if (unexpectedMessage !== undefined) {
    throw new Error(`Unexpected console output: ${unexpectedMessage}`);
  }
});

afterEach(async () => {
  await cleanupAsync();
  await jest.advanceTimersByTimeAsync(FINAL_FRAMES_DURATION_MS);
  // The fake clock scans every pending timer for each one that it runs.
  jest.clearAllTimers();
});
