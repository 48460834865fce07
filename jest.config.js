const ESM_PACKAGES = [
  'immer',
  'react-redux',
  '@reduxjs',
  '@shopify/flash-list',
  'cheap-ruler',
  'nativewind',
];

function onPlatform(platform) {
  const preset = `jest-expo/${platform}`;
  const [packages, ...others] = require(`${preset}/jest-preset`).transformIgnorePatterns;
  return {
    preset,
    roots: ['<rootDir>/test/app'],
    resolver: 'react-native-worklets/jest/resolver',
    fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask'] },
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...others,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
