const UNTRANSPILED =
  '(?!@testing-library).*react-native|@?expo|@react-navigation|nativewind|@gorhom|@shopify|unicode-segmenter';

module.exports = {
  // `npm test` runs all again with `--preset jest-expo/android`.
  preset: 'jest-expo/ios',
  // A second worker would compile the same files at the same time.
  maxWorkers: 1,
  // With this, even one worker is a process of its own, which is ended along with the query cache's long timers.
  workerIdleMemoryLimit: '3GB',
  testTimeout: 240_000,
  globalSetup: '<rootDir>/testing/compile-styles.js',
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/testing/empty.js', '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': '<rootDir>/testing/transform.js' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, '/node_modules/react-native-reanimated/plugin/'],
};
