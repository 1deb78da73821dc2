module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Syntax of zod and of the plural polyfill that the preset does not transform.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
  env: {
    // Jest runs CommonJS modules, which have no native `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
