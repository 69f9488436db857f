process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** The packages that ship ES modules, JSX or Flow, by name prefix. */
const untranspiledPackages = ['@?react-native', '@?expo', '@react-navigation', '@shopify', '@notifee'];

/** Screens, components and native adapters differ by platform. Pure functions and stores run once, under iOS. */
const testMatchByPlatform = {
  ios: ['**/*.test.ts?(x)'],
  android: ['**/*.test.tsx', '**/platform/native/*.test.ts'],
};

module.exports = {
  // On a cold cache, the first test of a run also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: Object.entries(testMatchByPlatform).map(([platform, testMatch]) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    clearMocks: true,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  })),
};
