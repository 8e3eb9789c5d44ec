import { LANGUAGES } from '@kfan/core';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../package.json';

/** The manifest and the plist, as the config plugins generate them. */
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 1e8,
  }).toString(),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges each library's own manifest into the app's. */
const fromLibraries = Object.keys(dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((path) => existsSync(path))
  .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
  .map((match) => match[1]);

test('Android gets only the network, foreground location and adding to the library, and no backup', () => {
  const entries = manifest['uses-permission'].map(({ $ }) => $);
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const merged = new Set([...entries.map((entry) => entry['android:name']), ...fromLibraries]);
  const kept = [...merged].filter((name) => !removed.includes(name));

  expect(kept.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has reasons for foreground location and the photo library only', () => {
  // The local network prompt is the development launcher's.
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('each reason is given in every language', () => {
  expect(Object.keys(config.locales).sort()).toEqual([...LANGUAGES].sort());
  const reasons = LANGUAGES.flatMap((language) => Object.values(config.locales[language].ios));
  expect(new Set(reasons).size).toBe(3 * LANGUAGES.length);
  expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
});
