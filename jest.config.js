process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** The packages that ship ES modules, JSX or Flow, by name prefix. */
const untranspiledPackages = ['@?react-native', '@?expo', '@react-navigation', '@shopify', '@notifee'];

module.exports = {
  // On a cold cache, the first test of a run also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    clearMocks: true,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  })),
};
