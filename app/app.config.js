/** A store listing needs an identifier of its publisher's own. */
const applicationId = process.env.APPLICATION_ID ?? 'app.evenkeep';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Evenkeep',
  slug: 'evenkeep',
  version: require('./package.json').version,
  scheme: 'evenkeep',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: require('./locales/en.json'),
    ja: require('./locales/ja.json'),
  },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    // Firebase's client file, without which an Android build gets no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The native template asks to draw over other apps, which Evenkeep never does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    // Without `supportsRTL`, an Android phone in Arabic or Hebrew would mirror the English screens.
    ['expo-localization', { supportedLocales: ['en', 'ja'], supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: require('./locales/en.json').ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#6B3FD4' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F7ECE8',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#191513' },
      },
    ],
  ],
};
