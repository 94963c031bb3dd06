module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/bundles'],
  testEnvironment: 'node',
  // Metro takes minutes on a cold cache.
  testTimeout: 900000
}
