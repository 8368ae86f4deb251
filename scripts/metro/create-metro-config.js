const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Returns the Metro configuration of the Expo project in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The desktop and dev workspaces import from src/, test/ and generated/ in the repository root.
  config.watchFolders = [REPOSITORY_ROOT];
  // wasm is expo-sqlite's engine in a browser; bin is the sound bank's sample data.
  config.resolver.assetExts.push('wasm', 'bin');
  return config;
}

module.exports = { createMetroConfig };
