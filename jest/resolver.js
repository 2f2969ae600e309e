const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/**
 * Resolves bottom-sheet to its source, as Metro does. Its CommonJS build captures the whole
 * react-native module in worklet closures.
 */
module.exports = function resolveModule(request, options) {
  const sourceRequest = request === '@gorhom/bottom-sheet' ? `${request}/src` : request;
  return resolveWithWorklets(sourceRequest, options);
};
