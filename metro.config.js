const {getDefaultConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

// Adds the debug ID by which Sentry matches a bundle to its source map.
module.exports = withSentryConfig(getDefaultConfig(__dirname));
