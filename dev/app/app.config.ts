import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

// No native project is built from this entry, so it needs only the router's plugin.
const config: ExpoConfig = {
  name: 'Pannier',
  slug: 'pannier',
  scheme: 'pannier',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
