import type { ExpoConfig } from 'expo/config';
import en from './src/locales/en.json';

// Expo reads this file without a bundler, so it cannot import core's list.
const LANGUAGES = ['en', 'ko', 'ja', 'zh-Hans', 'zh-Hant', 'es', 'fr', 'de', 'ru', 'th', 'vi', 'id'];

const mapsKeys = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };

/** iOS shows these in its permission prompts. Android words its prompts itself. */
function iosPrompts(language: string): Record<string, string> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { permissions }: typeof en = require(`./src/locales/${language}.json`);
  return {
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSPhotoLibraryUsageDescription: permissions.pickPhotos,
    NSPhotoLibraryAddUsageDescription: permissions.savePhotos,
  };
}

const config: ExpoConfig = {
  name: 'K Pop Fan Travel',
  slug: 'k-pop-fan-travel',
  version: '1.0.0',
  scheme: 'kfan',
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: iosPrompts(language) }])),
  ios: { bundleIdentifier: 'app.kpopfantravel', supportsTablet: true },
  android: {
    package: 'app.kpopfantravel',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FB7299' },
    // The template and libraries add these. The system's picker hands over photos without any right to read storage.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F7F7F7',
        dark: { backgroundColor: '#0A0A0A' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.permissions.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // The app never asks to read the library, but both modules link the calls that could, and the App Store then wants
    // a reason. `false` in either plugin would delete it.
    [
      'expo-image-picker',
      { photosPermission: en.permissions.pickPhotos, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: en.permissions.pickPhotos,
        savePhotosPermission: en.permissions.savePhotos,
        granularPermissions: [],
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) } },
};

export default config;
