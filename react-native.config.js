// Nitro is installed only for HealthKit, so Android builds skip its C++.
const iosOnly = { platforms: { android: null } };

module.exports = {
  dependencies: {
    '@kingstinct/react-native-healthkit': iosOnly,
    '@react-native-healthkit/core': iosOnly,
    'react-native-nitro-modules': iosOnly,
  },
};
