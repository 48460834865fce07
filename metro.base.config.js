const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const LOADED_AT_ONCE = [
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-css-interop/jsx-runtime',
  // Importing these sets up the app.
  'expo',
  'expo-asset',
  'expo-task-manager',
  // Inlined inside Redux Toolkit, these resolve to a second, CommonJS copy.
  '@reduxjs/toolkit',
  'immer',
];

/** What the production and development entries share. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // A module runs when it is first used, so Home waits for no other screen's code.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: true,
      nonInlinedRequires: LOADED_AT_ONCE,
    },
  });
  return withNativeWind(config, {
    input: `${__dirname}/src/design-system/tailwind.css`,
    disableTypeScriptGeneration: true,
  });
};
