module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // Only the release entry reads the build's settings.
      test: file => file === require.resolve('./index.js'),
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
