import { execSync } from 'node:child_process';

import { LANGUAGES } from '@/domain/language';

const config = JSON.parse(
  execSync('npm run -s expo -- config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

const permissions = (removed) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('Android gets no network, overlay, camera, microphone or storage', () => {
  expect(permissions(true)).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(permissions(false)).toEqual(['VIBRATE']);
});

test("Google's backup is off", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS gets no push entitlement, and asks only for photos', () => {
  expect(ios.entitlements).toEqual({});
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the reason for photos is given in each of the eight languages', () => {
  expect([...ios.infoPlist.CFBundleLocalizations].sort()).toEqual([...LANGUAGES].sort());
  const reasons = LANGUAGES.map((language) => config.locales[language].ios.NSPhotoLibraryUsageDescription);
  expect(new Set(reasons).size).toBe(8);
});
