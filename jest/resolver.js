const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/**
 * These packages resolve to their `src` directory, as in Metro. The CommonJS build of bottom-sheet
 * captures the whole react-native module in worklet closures. gesture-handler imports from the
 * source of Reanimated, which would otherwise load twice.
 */
const SOURCE_PACKAGES = ['@gorhom/bottom-sheet', 'react-native-reanimated'];

module.exports = function resolveModule(request, options) {
  const sourceRequest = SOURCE_PACKAGES.includes(request) ? `${request}/src` : request;
  return resolveWithWorklets(sourceRequest, options);
};
