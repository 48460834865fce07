import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, runExpo } from './expo';

const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // The location task's jobs are persisted, which Android allows only with this.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  // The camera needs it before Android 10.
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_EXPLANATIONS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');

function permissionsIn(manifest: string, { removed }: { removed: boolean }) {
  return [...manifest.matchAll(/<uses-permission\s[^>]*?name="[\w.]*?(\w+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name);
}

/** Gradle adds each library's permissions to the app's own. */
function libraryManifests() {
  return Object.keys(JSON.parse(read(ROOT, 'package.json')).dependencies)
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => read(path));
}

function checkAndroid(main: string) {
  const manifest = read(main, 'AndroidManifest.xml');
  const removed = permissionsIn(manifest, { removed: true });
  const asked = permissionsIn([manifest, ...libraryManifests()].join(), { removed: false });
  const held = [...new Set(asked)].filter((name) => !removed.includes(name));

  assert.deepEqual(held.sort(), ANDROID_PERMISSIONS);
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.ok(existsSync(join(main, 'res/raw/offer.wav')), "Android lacks the offer's ring");
}

function checkIos(app: string) {
  const info = read(app, 'Info.plist').replace(/>\s+</g, '><');
  const explanations = [...info.matchAll(/<key>(\w+UsageDescription)<\/key><string>(.*?)</g)];

  assert.deepEqual(explanations.map(([, key]) => key).sort(), IOS_EXPLANATIONS);
  for (const [, key, text] of explanations) assert.match(text, /Pannier/, `${key} is not ours`);
  assert.match(
    info,
    /NSAppTransportSecurity<\/key><dict><key>NSAllowsArbitraryLoads<\/key><false\/><\/dict>/,
  );
  assert.match(
    info,
    /UIBackgroundModes<\/key><array><string>audio<\/string><string>location<\/string><\/array>/,
  );
  assert.ok(existsSync(join(app, 'offer.wav')), "iOS lacks the offer's ring");
}

/** Checks what `expo prebuild` writes. It runs on a copy, since it rewrites package.json. */
export function checkNativeProjects(copy: string) {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(ROOT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  runExpo(copy, ['prebuild', '--no-install']);

  checkAndroid(join(copy, 'android/app/src/main'));
  checkIos(join(copy, 'ios/Pannier'));
  console.log('Native projects: only the permissions that Pannier uses, and no cleartext traffic');
}
