// Lets this file import the project's TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import { UNUSED_ANDROID_PERMISSIONS } from './plugins/unusedAndroidPermissions';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/theme/palettes';

const APPLICATION_ID = 'app.sledline';
const URL_SCHEME = 'sledline';

/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: 'Sledline',
  slug: 'sledline',
  description,
  scheme: URL_SCHEME,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The system share sheet needs this for its "Save Image" action.
      NSPhotoLibraryAddUsageDescription:
        'Sledline saves a card to Photos when you choose Save Image.',
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_PALETTE.panel,
    },
    allowBackup: false,
    permissions: ['android.permission.health.WRITE_EXERCISE'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { output: 'single', lang: 'en-GB', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Health Connect's client library needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_PALETTE.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PALETTE.page },
      },
    ],
    // Mods run in reverse order, so this precedes the plugin whose entitlement it removes.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_PALETTE.ink }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription:
          'Sledline saves each session you complete to Apple Health as a workout.',
        // The plugin always writes this key, although the app never requests read access.
        NSHealthShareUsageDescription: 'Sledline only saves workouts. It reads no health data.',
      },
    ],
    'react-native-health-connect',
    ['./plugins/withPrivacyPolicyLink', { url: `${URL_SCHEME}://privacy` }],
    './plugins/withOfflineRelease',
    ['./plugins/withStorageCapacity', { sizeMb: 32 }],
    ['./plugins/withAccentColour', { light: LIGHT_PALETTE.ink, dark: DARK_PALETTE.ink }],
  ],
};

export default config;
