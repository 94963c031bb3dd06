module.exports = {
  displayName: 'chromium',
  rootDir: '../..',
  roots: ['<rootDir>/test/browser'],
  testMatch: ['**/*.spec.js'],
  testTimeout: 180000,
  maxWorkers: 2,
  globalSetup: '<rootDir>/test/browser/support/startServer.js',
  globalTeardown: '<rootDir>/test/browser/support/stopServer.js'
}
