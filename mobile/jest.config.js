// These packages publish code that Node cannot load without Babel.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

export default {
  testTimeout: 90_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    // Sentry starts an interval on import, which would outlive a test file.
    fakeTimers: { enableGlobally: true },
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['./test/support/nativeModules.js', './services/i18n.js'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
