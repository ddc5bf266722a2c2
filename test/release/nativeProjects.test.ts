import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getElementsByTagName, nextElementSibling, textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/FieldService/Info.plist';

// Prebuild writes into the project, so it runs on a copy.
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

beforeAll(() => {
  for (const name of ['app.config.ts', 'app.json', 'assets', 'package.json']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runExpo(outputDirectory, ['prebuild', '--no-install'], {
    APPLICATION_ID: 'com.acme.jobs',
    EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: 'maps-key',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readOutputFile(filePath: string) {
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

function findElements(filePath: string, tagName: string) {
  return getElementsByTagName(tagName, parseDocument(readOutputFile(filePath), { xmlMode: true }));
}

function findUsageDescriptionKeys() {
  return findElements(INFO_PLIST, 'key').filter((key) => textContent(key).endsWith('UsageDescription'));
}

test('the Android manifest requests only the permissions in use', () => {
  const permissions = findElements(ANDROID_MANIFEST, 'uses-permission')
    .filter((element) => element.attribs['tools:node'] !== 'remove')
    .map((element) => element.attribs['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    // expo-image-picker requires it to open the camera before Android 10.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android backup is disabled', () => {
  const [application] = findElements(ANDROID_MANIFEST, 'application');

  expect(application.attribs['android:allowBackup']).toBe('false');
});

test('the Google Maps key reaches the Android manifest', () => {
  const metadata = findElements(ANDROID_MANIFEST, 'meta-data').map((element) => element.attribs);

  expect(metadata).toContainEqual({ 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' });
});

test('APPLICATION_ID sets the Android application id', () => {
  expect(readOutputFile('android/app/build.gradle')).toContain("applicationId 'com.acme.jobs'");
});

test('Info.plist declares only the expected usage descriptions', () => {
  expect(findUsageDescriptionKeys().map(textContent).sort()).toEqual([
    'NSCameraUsageDescription',
    // expo-dev-client adds it to find Metro, and removes it from a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // expo-location links Core Motion, and the App Store requires a description for each linked API.
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("no iOS usage description is a library's default text", () => {
  const descriptions = findUsageDescriptionKeys().map((key) => textContent(nextElementSibling(key)!));

  expect(descriptions.filter((description) => description.startsWith('Allow $(PRODUCT_NAME)'))).toEqual([]);
});

test('iOS permits the background sync task', () => {
  expect(readOutputFile(INFO_PLIST)).toContain('com.expo.modules.backgroundtask.processing');
});

test('the iOS app has no entitlements', () => {
  expect(findElements('ios/FieldService/FieldService.entitlements', 'key')).toHaveLength(0);
});
