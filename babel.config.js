// Their index files load all that they have, such as zod's 60 languages, and have no side effects.
const LOADED_ON_USE = /node_modules[\\/](zod|axios|react-native-web)[\\/]/;

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    overrides: [
      {
        test: (file) => LOADED_ON_USE.test(file),
        plugins: [
          ['@babel/plugin-transform-modules-commonjs', { lazy: (from) => from.startsWith('.') }],
        ],
      },
    ],
  };
};
