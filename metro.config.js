const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const defaultConfig = getDefaultConfig(__dirname);

// Other tools create and delete directories in these, which crashes Metro's file watcher.
const unwatchedPatterns = ['.cache', 'server', 'test-results'].map(name => {
  const escapedPath = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}\\b`);
});

const config = mergeConfig(defaultConfig, {
  resolver: { blockList: unwatchedPatterns.concat(defaultConfig.resolver.blockList) },
});

module.exports = withSentryConfig(config);
