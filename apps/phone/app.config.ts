import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Shootday',
  slug: 'shootday',
  version: '0.1.0',
  scheme: 'shootday',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.shootday', supportsTablet: true },
  android: { package: 'app.shootday', permissions: ['SCHEDULE_EXACT_ALARM'] },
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
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
  ],
  experiments: { baseUrl: process.env.WEB_BASE_URL },
};

export default config;
