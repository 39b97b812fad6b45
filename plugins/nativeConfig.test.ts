import { readFileSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig } from 'expo/config-plugins';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';
import { runExpoCli } from '@test/support/runExpoCli';

interface ModResults {
  ios: Record<'infoPlist' | 'entitlements' | 'expoPlist', Record<string, unknown>>;
  android: Record<'colors' | 'colorsNight', AndroidConfig.Resources.ResourceXML> & {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
}

const PNG_WIDTH_OFFSET = 16;
const PNG_COLOUR_TYPE_OFFSET = 25;
const PNG_COLOUR_TYPE_RGB = 2;

const config: ExpoConfig = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json']));
const { ios, android }: ModResults = config._internal!.modResults;

describe('the iOS config', () => {
  it('names the app', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Sledline');
    expect(config.ios?.bundleIdentifier).toBe('app.sledline');
  });

  it('has the HealthKit entitlement and no other, so no push and no iCloud', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it('has usage descriptions only for health and for saving a card', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('keeps AsyncStorage’s default exclusion from backups', () => {
    expect(ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });

  it('disables over-the-air updates', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  it('has a 1024 px icon without an alpha channel, as the App Store requires', () => {
    const png = readFileSync(config.icon!);

    expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1024);
    expect(png[PNG_COLOUR_TYPE_OFFSET]).toBe(PNG_COLOUR_TYPE_RGB);
  });
});

describe('the Android config', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];

  it('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissions?.sort()).toEqual([
      // For Metro in debug builds. androidProject.test.ts covers its removal from a release.
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.health.WRITE_EXERCISE',
    ]);
  });

  it('blocks the push permission that a dependency would merge in', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove' },
    });
  });

  it('disables cloud backup', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });

  it('disables over-the-air updates', () => {
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it.each([
    ['android.minSdkVersion', '26'],
    ['AsyncStorage_db_size_in_MB', '32'],
  ])('sets %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });

  it.each([
    ['colors', LIGHT_PALETTE],
    ['colorsNight', DARK_PALETTE],
  ] as const)('uses ink as the accent in %s', (resourceName, palette) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: palette.ink,
    });
  });
});
