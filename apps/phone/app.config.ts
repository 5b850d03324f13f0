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
    'expo-localization',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
  ],
  experiments: { baseUrl: process.env.WEB_BASE_URL },
};

export default config;
