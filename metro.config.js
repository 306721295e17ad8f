const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const IGNORED_DIRECTORIES = ['build', 'server', 'test-results'];

function matchDirectory(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, and Metro's cache key does not otherwise include it.
  cacheVersion: `api-url:${process.env.PITCHWARDEN_API_URL ?? ''}`,
  resolver: { blockList: IGNORED_DIRECTORIES.map(matchDirectory) },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
