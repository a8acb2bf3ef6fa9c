const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const express = require('express');
const {aacEncoderMiddleware} = require('../services/node/aacEncoderMiddleware');

const projectRoot = path.resolve(__dirname, '../..');
const iconFontDirectory =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function serveDirectory(directory) {
  return express.static(path.join(projectRoot, directory));
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  projectRoot,
  resolver: {
    platforms: ['web'],
    blockList: [
      /[/\\](server[/\\](node_modules|storage|training)|test-results)[/\\]/,
    ],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // The only mapping: React Native's renderer for the browser.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  server: {
    enhanceMiddleware: metroMiddleware =>
      express()
        .use(serveDirectory('dev/preview/public'))
        .use('/fonts', serveDirectory('assets/fonts'))
        .use('/fonts', serveDirectory(iconFontDirectory))
        .use('/sample', serveDirectory('dev/sample'))
        .use(aacEncoderMiddleware)
        .use(metroMiddleware),
  },
});
