import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = process.env.PANNIER_APP_ID ?? 'app.pannier.rider';

const BRAND_COLOR = '#07506B';
const ADAPTIVE_ICON = './assets/images/adaptive-icon.png';
const STATUS_BAR_ICON = './assets/images/notification-icon.png';

const config: ExpoConfig = {
  name: 'Pannier',
  slug: 'pannier',
  scheme: 'pannier',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // Lets an offer through a Focus such as Driving.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: ADAPTIVE_ICON,
      monochromeImage: ADAPTIVE_ICON,
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    googleServicesFile: process.env.PANNIER_GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#061217' },
      },
    ],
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
        androidForegroundServiceIcon: STATUS_BAR_ICON,
      },
    ],
    [
      'expo-notifications',
      {
        icon: STATUS_BAR_ICON,
        color: BRAND_COLOR,
        defaultChannel: 'updates',
        sounds: ['./assets/sounds/offer.wav'],
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.PANNIER_ANDROID_MAPS_KEY }],
  ],
  experiments: { typedRoutes: true },
  extra: { serverUrl: process.env.PANNIER_SERVER_URL },
};

// expo-image-picker opens no camera without this permission before Android 10, and needs none after.
const withCameraStorage = withAndroidManifest(config, (mod) => {
  for (const { $ } of mod.modResults.manifest['uses-permission'] ?? []) {
    if ($['android:name'].endsWith('WRITE_EXTERNAL_STORAGE')) {
      Object.assign($, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    }
  }
  return mod;
});

// A locked iPhone speaks directions only with `audio`. expo-task-manager's `fetch` is not used.
export default withInfoPlist(withCameraStorage, (mod) => {
  mod.modResults.UIBackgroundModes = ['audio', 'location'];
  return mod;
});
