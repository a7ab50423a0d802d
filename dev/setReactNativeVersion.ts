import { Platform } from 'react-native';

// gifted-charts selects its gradient implementation by this version at import.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 88, patch: 2 } },
});
