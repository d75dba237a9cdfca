import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';

import { version } from './package.json';

const CATALOGUES = `${__dirname}/src/i18n/catalogues`;
const ACCENT = '#F5A95C';

const languages = readdirSync(CATALOGUES).map((file) => file.replace('.json', ''));

const reasonsIn = (language: string): { photos: string; camera: string } =>
  JSON.parse(readFileSync(`${CATALOGUES}/${language}.json`, 'utf8')).permissions;

/** The stores need a number that grows with each release: 2.1.3 is 20103. */
const build = version.split('.').reduce((sum, part) => sum * 100 + parseInt(part, 10), 0);

// Only a development build may use the network, to reach Metro.
const network = process.env.APP_VARIANT === 'development' ? [] : ['INTERNET', 'ACCESS_NETWORK_STATE'];

/** Merged in through expo-notifications, for push, the install referrer and launchers' badges. */
const LIBRARY_PERMISSIONS = [
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

export default {
  name: 'Cubbybook',
  slug: 'cubbybook',
  scheme: 'cubbybook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => {
      const { photos, camera } = reasonsIn(language);
      return [
        language,
        { ios: { NSPhotoLibraryUsageDescription: photos, NSCameraUsageDescription: camera } },
      ];
    }),
  ),
  ios: {
    bundleIdentifier: 'app.cubbybook',
    buildNumber: String(build),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.cubbybook',
    versionCode: build,
    // Google's backup would upload the database.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: ACCENT,
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
    },
    blockedPermissions: [
      ...[
        ...network,
        'SYSTEM_ALERT_WINDOW',
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ].map((name) => `android.permission.${name}`),
      ...LIBRARY_PERMISSIONS,
    ],
  },
  plugins: [
    // Listed first, so that it runs after expo-notifications.
    './plugins/without-push',
    // The safety copies are beside the database.
    ['./plugins/without-icloud-backup', { folders: ['SQLite', 'photos'] }],
    './plugins/without-debug-signing',
    './plugins/keep-activity',
    './plugins/open-with',
    // Without scenes, a build with Xcode 27 stops at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT }],
    [
      'expo-image-picker',
      {
        photosPermission: reasonsIn('en').photos,
        cameraPermission: reasonsIn('en').camera,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: languages, supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#F0F0F3',
        dark: { backgroundColor: '#000000' },
      },
    ],
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-sqlite',
  ],
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
