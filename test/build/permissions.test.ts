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

test('Android gets no network, push, overlay, microphone or storage, and may use the camera', () => {
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]),
  );
  expect(permissions(true).filter((name) => /CAMERA|NOTIFICATIONS|BOOT/.test(name))).toEqual([]);
  expect(permissions(false)).toEqual(['VIBRATE']);
});

test('a change of font or display size keeps the activity', () => {
  const handled = manifest.application[0].activity[0].$['android:configChanges'].split('|');
  expect(handled).toEqual(expect.arrayContaining(['uiMode', 'fontScale', 'density']));
});

test('both platforms offer to open statements and backups, and never a web address', () => {
  const data = manifest.application[0].activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
  const values = (name) => [...new Set(data.map(({ $ }) => $[`android:${name}`]))];
  expect(values('scheme').sort()).toEqual(['content', 'cubbybook']);
  expect(values('mimeType')).toEqual(expect.arrayContaining(['text/csv', 'application/octet-stream']));
  expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(
    expect.arrayContaining(['public.comma-separated-values-text', 'app.cubbybook.backup']),
  );
  expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test("Google's backup is off", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS gets no push entitlement, and asks only for photos and the camera', () => {
  expect(ios.entitlements).toEqual({});
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test.each(['NSPhotoLibraryUsageDescription', 'NSCameraUsageDescription'])(
  '%s is in all eight languages',
  (key) => {
    expect([...ios.infoPlist.CFBundleLocalizations].sort()).toEqual([...LANGUAGES].sort());
    const reasons = LANGUAGES.map((language) => config.locales[language].ios[key]);
    expect(new Set(reasons).size).toBe(8);
  },
);
