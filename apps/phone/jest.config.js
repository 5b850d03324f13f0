// These are published as ES modules alone, so Babel must read them too.
const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@noble',
  'ky',
  'p-limit',
  'yocto-queue',
  'uuid',
  'uqr',
  'suncalc',
  'fflate',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/phone-system.ts'],
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
    };
  }),
};
