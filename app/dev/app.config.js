const {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  ios,
  android,
} = require('../app.config');

/**
 * The production configuration without its store assets, under an identifier of its own, and with
 * the browser preview.
 *
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: `${ios.bundleIdentifier}.dev` },
  android: { package: `${android.package}.dev`, googleServicesFile: android.googleServicesFile },
  plugins: ['expo-image-picker', 'expo-notifications'],
};
