const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const ESM_ONLY = 'mime|@noble|@formatjs';
const modulePathIgnorePatterns = ['<rootDir>/.cache'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY})`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      // The app as Android's bundle resolves it, with React Native's own mocks as the native side.
      displayName: 'native',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/__tests__/native/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: [
        `/node_modules/(?!${ESM_ONLY}|@?react-native|@?expo|@shopify|@gorhom|standard-navigation)`,
      ],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};
