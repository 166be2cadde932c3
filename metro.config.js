const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tiles');
// Evaluates a module at its first use, so that launch does not load maps, printing or the pickers.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: join(__dirname, 'src/theme/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
