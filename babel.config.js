const { dependencies } = require('./package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: dependencies['@babel/runtime'] },
    ],
  ],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, where import() is not available.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
