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

// jest-expo 59.0.5 compares React Native's `transformIgnorePatterns` with an outdated copy and warns.
// `createProject` replaces that option, so this one message is dropped.
const OUTDATED_WARNING =
  'react-native/jest-preset contained different transformIgnorePatterns than expected';

function loadPreset(platform) {
  const { warn } = console;
  console.warn = (message) => message !== OUTDATED_WARNING && warn(message);
  const preset = require(`jest-expo/${platform}/jest-preset`);
  console.warn = warn;
  return preset;
}

function createProject(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = loadPreset(platform);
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
  // A worker waits for its API about a fifth of the time, so Jest's spare core would stay idle.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
