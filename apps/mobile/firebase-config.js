const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ANDROID_FILE = './google-services.json';
const IOS_FILE = './GoogleService-Info.plist';
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const isPresent = (file) => existsSync(join(__dirname, file));

/** Firebase cannot build without its files, so without them it is left out of the app. */
const hasFirebase = isPresent(ANDROID_FILE) || isPresent(IOS_FILE);

/**
 * @param {import('expo/config').ExpoConfig} config
 * @returns {import('expo/config').ExpoConfig}
 */
function withCrashReports(config) {
  if (!hasFirebase) return config;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: ANDROID_FILE },
    ios: { ...config.ios, googleServicesFile: IOS_FILE },
    extra: { ...config.extra, hasCrashReports: true },
    plugins: [
      ...(config.plugins ?? []),
      ...FIREBASE_PACKAGES,
      // Firebase arrives through Swift Package Manager, which needs dynamic frameworks.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ],
  };
}

module.exports = { FIREBASE_PACKAGES, hasFirebase, withCrashReports };
