import type { ExpoConfig } from 'expo/config';
import { withCrashReports } from './firebase-config';

const APP_ID = 'app.powerlog';
const MICROPHONE_TEXT = 'Powerlog records sound with your form videos.';

const config: ExpoConfig = {
  name: 'Powerlog',
  slug: 'powerlog',
  scheme: 'powerlog',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Powerlog syncs with your own server on this network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#000000' },
    // Without it the end-of-rest alert can come minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-video',
    '@react-native-community/datetimepicker',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#000000' },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Powerlog films your sets so that you can review your form.',
        microphonePermission: MICROPHONE_TEXT,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Powerlog saves a copy of a form video to your photos.',
        granularPermissions: [],
      },
    ],
    // A server at home is often plain HTTP.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ],
};

export default withCrashReports(config);
