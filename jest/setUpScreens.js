/* global afterEach, beforeEach, jest */
const { format } = require('node:util');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

// NativeWind does not register its components when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
injectData(require('../.cache/native-styles.json'));

// React records a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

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
