const { tailwindPreset } = require('./src/design-system/tailwindPreset');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because Tailwind also runs from the folder of the development entry.
  content: [`${__dirname}/{app,src}/**/*.{ts,tsx}`],
  darkMode: 'class',
  // React Native has resets of its own, and Tailwind's would grey every placeholder.
  corePlugins: { preflight: false },
  presets: [require('nativewind/preset')],
  ...tailwindPreset,
};
