import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from '@test/support/runExpoCli';

// Introspection skips the plugins that write files, so this generates the project in a copy.

const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/theme'];

let projectRoot: string;

function getSourcePath(relativePath: string): string {
  return path.join(projectRoot, 'android/app/src', relativePath);
}

function readSource(relativePath: string): string {
  return readFileSync(getSourcePath(relativePath), 'utf8');
}

beforeAll(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'sledline-prebuild-'));
  for (const input of CONFIG_INPUTS) {
    cpSync(input, path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
  const template = path.resolve('node_modules/expo/template.tgz');
  runExpoCli(['prebuild', '-p', 'android', '--no-install', '--template', template], projectRoot);
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('the generated Android project', () => {
  const activityPath = 'main/java/app/sledline/MainActivity.kt';

  it('removes the INTERNET permission from a release', () => {
    expect(readSource('release/AndroidManifest.xml')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
    );
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('receives %s and maps it to the privacy page', (action) => {
    expect(readSource('main/AndroidManifest.xml')).toContain(action);
    expect(readSource(activityPath)).toMatch(new RegExp(`"${action}"[^}]+"sledline://privacy"`));
  });

  it('rewrites a cold start’s intent before React Native reads it', () => {
    expect(readSource(activityPath)).toMatch(
      /fun onCreate[^}]+intent = rewritePrivacyIntent\(intent\)[^}]+super\.onCreate/,
    );
  });

  it('rewrites an intent that arrives while the app runs', () => {
    expect(readSource(activityPath)).toContain('super.onNewIntent(rewritePrivacyIntent(intent))');
  });

  it.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('contains %s', (resourcePath) => {
    expect(existsSync(getSourcePath(`main/res/${resourcePath}`))).toBe(true);
  });
});
