const PACKAGES_WITH_UNTRANSPILED_SOURCE = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@kingstinct',
  'standard-navigation',
];

module.exports = {
  testTimeout: 30_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The suites under test/ are slow and do not depend on the platform, so they run once.
    roots: platform === 'ios' ? ['<rootDir>/src', '<rootDir>/test'] : ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_WITH_UNTRANSPILED_SOURCE.join('|')})`],
  })),
};
