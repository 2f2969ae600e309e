module.exports = {
  dependencies: {
    // On Android the library needs a Google Maps key, so the globe draws its own tiles there.
    'react-native-maps': { platforms: { android: null } },
  },
};
