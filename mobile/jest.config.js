module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  })),
  // With an empty cache, a file's first test includes Babel's transform of the app and its libraries.
  testTimeout: 600_000,
};
