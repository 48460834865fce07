import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.PANNIER_APP_ID ?? 'app.pannier.rider';

const config: ExpoConfig = {
  name: 'Pannier',
  slug: 'pannier',
  scheme: 'pannier',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.PANNIER_GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Pannier uses the camera for photos that prove a delivery or show support a problem.',
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Pannier uses your location to guide you, to offer you nearby orders, and to show customers and support where a delivery is.',
        locationAlwaysAndWhenInUsePermission:
          'While you are online or carrying an order, Pannier shares your location even when the app is closed or not in use. It stops when you go offline.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    'expo-notifications',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.PANNIER_ANDROID_MAPS_KEY }],
  ],
  experiments: { typedRoutes: true },
  extra: { serverUrl: process.env.PANNIER_SERVER_URL },
};

export default config;
