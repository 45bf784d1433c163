const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: [
    '<rootDir>/src/native/**/*.test.ts',
    '<rootDir>/src/**/*.test.tsx',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/../test/support/mockNativeModules.ts'],
  // These packages ship Flow, JSX or only ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@noble|@scure|@exodus|color|escape-goat|immer|react-redux|standard-navigation))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  // One per platform. The default leaves one of two cores idle.
  maxWorkers: 2,
};
