module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod ships `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Jest runs CommonJS, which has no `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
