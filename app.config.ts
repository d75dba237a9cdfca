import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';

import { version } from './package.json';

const CATALOGUES = `${__dirname}/src/i18n/catalogues/backup`;
const ACCENT = '#F5A95C';

const languages = readdirSync(CATALOGUES).map((file) => file.replace('.json', ''));

const photosPermission = (language: string): string =>
  JSON.parse(readFileSync(`${CATALOGUES}/${language}.json`, 'utf8')).permissions.photos;

// Only a development build may use the network, to reach Metro.
const network = process.env.APP_VARIANT === 'development' ? [] : ['INTERNET'];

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
    languages.map((language) => [
      language,
      { ios: { NSPhotoLibraryUsageDescription: photosPermission(language) } },
    ]),
  ),
  ios: { bundleIdentifier: 'app.cubbybook', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.cubbybook',
    // Google's backup would upload the database.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: ACCENT,
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
    },
    blockedPermissions: [
      ...network,
      'SYSTEM_ALERT_WINDOW',
      'CAMERA',
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    // Listed first, so that it runs after expo-notifications.
    './plugins/without-push',
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT }],
    [
      'expo-image-picker',
      { photosPermission: photosPermission('en'), cameraPermission: false, microphonePermission: false },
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
