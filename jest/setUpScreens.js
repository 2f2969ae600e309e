const { format } = require('node:util');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

// NativeWind does not register its components when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
injectData(require('../.cache/native-styles.json'));

// A warning from React or a library fails the test that caused it.
const CONSOLE_METHOD_NAMES = ['warn', 'error'];

beforeEach(() => {
  CONSOLE_METHOD_NAMES.forEach(methodName => jest.spyOn(console, methodName).mockImplementation());
});

afterEach(() => {
  const calls = CONSOLE_METHOD_NAMES.flatMap(methodName => console[methodName].mock.calls);
  jest.restoreAllMocks();
  if (calls.length > 0) {
    throw new Error(`Unexpected console output: ${format(...calls[0])}`);
  }
});
