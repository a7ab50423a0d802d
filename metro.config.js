const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

/** @type {import('metro-resolver').CustomResolver} */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      // pdf-lib's ES build fails on its tslib import; phones load `main` too.
      mainFields:
        moduleName === 'pdf-lib' ? ['main'] : ['browser', 'module', 'main'],
      preferNativePlatform: false,
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern),
    platforms: ['android', 'ios', 'web'],
    resolveRequest,
  },
});
