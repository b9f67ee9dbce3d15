const UNTRANSPILED = '.*react-native|@?expo|@react-navigation|nativewind|@gorhom|@shopify|unicode-segmenter';

module.exports = {
  // Workers are ended after a run, along with the query cache's long timers.
  maxWorkers: 2,
  testTimeout: 240_000,
  globalSetup: '<rootDir>/testing/compile-styles.js',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/testing'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: [
      '<rootDir>/testing/setup.js',
      '<rootDir>/testing/styles.js',
      '<rootDir>/scripts/jest-layout.js',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/testing/empty.js', '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, '/node_modules/react-native-reanimated/plugin/'],
  })),
};
