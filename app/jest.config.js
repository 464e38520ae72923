module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/src/testing/nativeMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/eachTest.ts'],
  // The first test of a file compiles whatever screens it loads.
  testTimeout: 120_000,
};
