const { resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [root];
// Builds, map tiles and test output change often and hold nothing to bundle.
config.resolver.blockList.push(/[\\/](\.data|test-results)[\\/]/);

module.exports = withNativeWind(config, {
  input: resolve(root, 'src/design-system/tailwind.css'),
  disableTypeScriptGeneration: true,
});
