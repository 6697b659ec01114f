const { getDefaultConfig } = require('expo/metro-config');

const { assertReleaseApiUrl } = require('./scripts/release-api-url');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(apiUrl);

// Metro's cache key omits inlined variables, so a cached index.js could hold an earlier address.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: `apiUrl=${apiUrl}` };
