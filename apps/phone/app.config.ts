import type { ExpoConfig } from 'expo/config';

// A company that builds the app does so under an id of its own.
const APP_ID = 'app.shootday';

const config: ExpoConfig = {
  name: 'Shootday',
  slug: 'shootday',
  version: '0.1.0',
  scheme: 'shootday',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  // Black until the app knows its theme, so that a night set never sees a white flash.
  backgroundColor: '#000000',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Shootday reaches your own server when it runs on the set’s Wi-Fi.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0b0d10' },
    // A queue that was restored to a second phone would be sent from both.
    allowBackup: false,
    // Without it, Android may hold a late alert back by minutes.
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: 'Shootday takes a photo for a release or a receipt when you ask it to.',
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shootday notes where a release is signed.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', enableBackgroundRemoteNotifications: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#000000' }],
    'expo-sqlite',
    './plugins/no-icloud-backup.js',
  ],
  experiments: { baseUrl: process.env.WEB_BASE_URL, reactCompiler: true },
};

export default config;
