const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: `${__dirname}/src/design-system/tailwind.css`,
  disableTypeScriptGeneration: true,
});
