const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm', 'tiles');

module.exports = withNativeWind(config, {
  input: join(repositoryRoot, 'src/theme/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
