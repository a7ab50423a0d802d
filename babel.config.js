module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The preset lacks static blocks, which @formatjs uses, and zod's `export * as`.
  plugins: [
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
  ],
};
