const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

// NativeWind does not register its components when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
injectData(require('../.cache/native-styles.json'));
