module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // Required by zod.
    '@babel/plugin-transform-export-namespace-from',
    // Required by the FormatJS polyfills.
    '@babel/plugin-transform-class-static-block',
    './scripts/inlineApiUrl.js',
  ],
};
