import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const copy = mkdtempSync(path.join(tmpdir(), 'paidmark-prebuild-'));
const read = (name) => readFileSync(path.join(copy, name), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');

beforeAll(() => {
  for (const name of ['package.json', 'tsconfig.json', 'app.config.ts', 'assets', 'plugins', 'src/theme'])
    cpSync(name, path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
  execFileSync(process.execPath, [path.resolve('scripts/expo.mjs'), 'release', 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
  });
}, 240_000);
afterAll(() => rmSync(copy, { recursive: true }));

test('iOS has the widget target in both sizes, and shares an app group with it', () => {
  expect(read('ios/Paidmark.xcodeproj/project.pbxproj')).toMatch(/app\.paidmark\.widget/);
  expect(read('ios/ExpoWidgetsTarget/PaidmarkWidget.swift')).toMatch(
    /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
  );
  for (const target of ['Paidmark', 'ExpoWidgetsTarget'])
    expect(read(`ios/${target}/${target}.entitlements`)).toContain('group.app.paidmark');
});

test('neither platform is set up for push', () => {
  expect(read('ios/Paidmark/Paidmark.entitlements')).not.toContain('aps-environment');
  expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
});

test.each(['PaidmarkSmall', 'PaidmarkMedium'])('Android updates %s every 30 minutes', (name) => {
  expect(manifest()).toContain(`<receiver android:name=".widget.${name}"`);
  expect(read(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`)).toContain(
    'android:updatePeriodMillis="1800000"',
  );
});

function findProviderElement(className) {
  return manifest()
    .match(/<provider [^>]+>/g)
    ?.find((element) => element.includes(`android:name="${className}"`));
}

test('Android removes the widget library’s unrestricted image provider', () => {
  expect(findProviderElement('com.reactnativeandroidwidget.RNWidgetImageProvider')).toContain(
    'tools:node="remove"',
  );
});

test('Android registers the restricted image provider under the library’s authority', () => {
  const libraryManifest = read(
    'node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml',
  );
  const [expectedAuthority] = libraryManifest.match(/android:authorities="[^"]+"/);
  expect(findProviderElement('app.paidmark.widget.LauncherImageProvider')).toContain(expectedAuthority);
});

test('the Android project contains the source of the restricted image provider', () => {
  expect(read('android/app/src/main/java/app/paidmark/widget/LauncherImageProvider.java')).toContain(
    'package app.paidmark.widget;',
  );
});

test('the app asks for exactly these permissions', () => {
  const asked = [
    ...manifest().matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g),
  ].map(([, name]) => name);
  expect(asked.sort()).toEqual([
    'BILLING',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(read('ios/Paidmark/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the data has room, stays out of cloud backup, and is not collected', () => {
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(read('ios/Paidmark/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  expect(read('ios/Paidmark/PrivacyInfo.xcprivacy')).toMatch(
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
});

test('a right-to-left locale does not mirror the English interface', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/supportsRTL"[^>]*>false</);
  expect(read('ios/Paidmark/Info.plist')).toMatch(/supportsRTL<\/key>\s*<false\/>/);
});
