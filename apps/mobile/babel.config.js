module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    production: {
      // Given the runtime's version, Babel imports its helpers instead of copying them into each module.
      presets: [
        [
          'module:@react-native/babel-preset',
          { enableBabelRuntime: require('@babel/runtime/package.json').version },
        ],
      ],
    },
  },
};
