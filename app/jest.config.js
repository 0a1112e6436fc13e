// Without this, Expo replaces `fetch` with a native module that is only a stub under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// West of UTC, where a calendar date that is read as an instant falls on the previous day.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'mobx',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/support/mock-native-modules.ts',
    ],
    setupFilesAfterEnv: [...preset.setupFilesAfterEnv, '<rootDir>/test/support/set-up-tests.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/start-test-apis.cjs',
  globalTeardown: '<rootDir>/test/support/stop-test-apis.cjs',
  // On a cold cache, the first test of a worker also compiles the modules that it loads lazily.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
