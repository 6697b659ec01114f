const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { handlePrintRequest } = require('./printer');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = {
  ...defaultConfig,
  watchFolders: [path.dirname(__dirname)],
  server: {
    ...defaultConfig.server,
    enhanceMiddleware: (metroMiddleware) => (request, response, next) =>
      handlePrintRequest(request, response, () => metroMiddleware(request, response, next)),
  },
};
