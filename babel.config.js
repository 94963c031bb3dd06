module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Jest runs CommonJS, so import() has to become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] }
  }
}
