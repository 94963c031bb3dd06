// Packages that publish ES modules, Flow or TypeScript and therefore need Babel.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@rnmapbox',
  '@sayem314',
  '@reduxjs',
  '@hookform',
  'standard-navigation',
  'immer',
  'react-redux',
  'react-error-boundary',
  'color(-[a-z]+)?'
]

const sharedConfig = {
  transform: {
    '^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '^.+\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test']
}

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.spec.js'],
      testPathIgnorePatterns: ['<rootDir>/src/device/', '<rootDir>/test/(browser|bundles|device)/']
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['<rootDir>/test/support/setupReactNative.js'],
      testMatch: ['**/*.spec.jsx', '<rootDir>/{src,test}/device/**/*.spec.js']
    }
  ]
}
